export { PumpkinDetailScreen as default } from '@/screens/pumpkin/PumpkinDetailScreen';
