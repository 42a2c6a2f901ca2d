export { AddPlantScreen as default } from '@/screens/plant/AddPlantScreen';
