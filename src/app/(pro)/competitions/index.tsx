export { CompetitionsScreen as default } from '@/screens/competitions/CompetitionsScreen';
