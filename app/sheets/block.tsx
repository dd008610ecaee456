export { BlockSheet as default } from '@/features/blocking/BlockSheet';
