export { SaveSeedsScreen as default } from '@/screens/seeds/SeedFormScreens';
