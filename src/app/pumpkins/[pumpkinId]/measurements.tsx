export { MeasurementListScreen as default } from '@/screens/pumpkin/MeasurementListScreen';
