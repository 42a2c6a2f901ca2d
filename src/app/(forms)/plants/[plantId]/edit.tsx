export { EditPlantScreen as default } from '@/screens/plant/EditPlantScreen';
