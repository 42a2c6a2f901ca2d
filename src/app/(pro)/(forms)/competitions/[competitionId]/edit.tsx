export { EditCompetitionScreen as default } from '@/screens/competitions/CompetitionFormScreen';
