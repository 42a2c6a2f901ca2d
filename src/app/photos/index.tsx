export { GalleryScreen as default } from '@/screens/photos/GalleryScreen';
