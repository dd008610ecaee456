export { SignOutSheet as default } from '@/features/settings/SignOutSheet';
