export { PhotoEstimateScreen as default } from '@/screens/photoEstimate/PhotoEstimateScreen';
