export { PublishScreen as default } from '@/screens/leaderboard/PublishScreen';
