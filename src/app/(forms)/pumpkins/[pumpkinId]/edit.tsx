export { EditPumpkinScreen as default } from '@/screens/pumpkin/EditPumpkinScreen';
