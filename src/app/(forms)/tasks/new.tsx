export { AddTaskScreen as default } from '@/screens/calendar/AddTaskScreen';
