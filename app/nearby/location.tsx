export { ChangeLocationScreen as default } from '@/features/nearby/ChangeLocationScreen';
