export { DisplayNameScreen as default } from '@/screens/account/DisplayNameScreen';
