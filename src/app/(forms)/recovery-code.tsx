export { ReplaceRecoveryCodeScreen as default } from '@/screens/account/ReplaceRecoveryCodeScreen';
