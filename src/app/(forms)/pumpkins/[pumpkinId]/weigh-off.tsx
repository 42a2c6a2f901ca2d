export { WeighOffScreen as default } from '@/screens/weighOff/WeighOffScreen';
