export { PlantDetailScreen as default } from '@/screens/plant/PlantDetailScreen';
