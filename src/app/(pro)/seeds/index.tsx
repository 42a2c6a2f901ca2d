export { SeedsScreen as default } from '@/screens/seeds/SeedsScreen';
