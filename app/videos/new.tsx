export { NewVideoScreen as default } from '@/features/videos/NewVideoScreen';
