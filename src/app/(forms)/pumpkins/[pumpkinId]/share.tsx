export { SharePictureScreen as default } from '@/screens/sharePicture/SharePictureScreen';
