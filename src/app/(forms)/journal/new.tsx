export { AddEntryScreen as default } from '@/screens/journal/EntryFormScreens';
