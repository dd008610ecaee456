export { PendingEditsSheet as default } from '@/features/sync/PendingEditsSheet';
