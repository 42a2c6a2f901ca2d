export { RejectedRecordsScreen as default } from '@/screens/account/RejectedRecordsScreen';
