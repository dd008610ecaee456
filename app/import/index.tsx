export { ImportStartScreen as default } from '@/features/imports/ImportStartScreen';
