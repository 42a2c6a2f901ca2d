export { AddSeedScreen as default } from '@/screens/seeds/SeedFormScreens';
