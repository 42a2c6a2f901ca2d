export { PlantJournalScreen as default } from '@/screens/journal/PlantJournalScreen';
