export { DeleteDataScreen as default } from '@/screens/account/DeleteDataScreen';
