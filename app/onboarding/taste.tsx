export { TastePickerScreen as default } from '@/features/onboarding/TastePickerScreen';
