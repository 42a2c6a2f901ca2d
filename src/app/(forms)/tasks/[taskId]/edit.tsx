export { EditTaskScreen as default } from '@/screens/calendar/EditTaskScreen';
