export { PhotoViewerScreen as default } from '@/screens/photos/PhotoViewerScreen';
