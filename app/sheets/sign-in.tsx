export { SignInSheet as default } from '@/features/auth/SignInSheet';
