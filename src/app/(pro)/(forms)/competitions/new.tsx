export { AddCompetitionScreen as default } from '@/screens/competitions/CompetitionFormScreen';
