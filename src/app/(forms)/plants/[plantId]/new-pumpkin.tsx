export { AddPumpkinScreen as default } from '@/screens/pumpkin/AddPumpkinScreen';
