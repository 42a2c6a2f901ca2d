export { WeighOffResultScreen as default } from '@/screens/weighOff/WeighOffResultScreen';
