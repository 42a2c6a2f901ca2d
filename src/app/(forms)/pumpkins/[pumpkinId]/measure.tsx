export { MeasurementScreen as default } from '@/screens/measurement/MeasurementScreen';
