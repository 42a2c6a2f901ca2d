export { EditEntryScreen as default } from '@/screens/journal/EntryFormScreens';
