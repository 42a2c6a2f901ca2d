export { CompetitionDetailScreen as default } from '@/screens/competitions/CompetitionDetailScreen';
