export { CreateAccountScreen as default } from '@/screens/account/CreateAccountScreen';
