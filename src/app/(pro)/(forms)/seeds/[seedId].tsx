export { EditSeedScreen as default } from '@/screens/seeds/SeedFormScreens';
