export { ComparisonScreen as default } from '@/screens/photos/ComparisonScreen';
