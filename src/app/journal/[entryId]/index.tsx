export { EntryScreen as default } from '@/screens/journal/EntryScreen';
