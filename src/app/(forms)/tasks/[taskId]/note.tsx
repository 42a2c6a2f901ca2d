export { TaskNoteScreen as default } from '@/screens/calendar/TaskNoteScreen';
