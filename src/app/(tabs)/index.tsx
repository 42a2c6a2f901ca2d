export { GardenScreen as default } from '@/screens/garden/GardenScreen';
