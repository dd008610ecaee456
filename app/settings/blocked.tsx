export { BlockedUsersScreen as default } from '@/features/blocking/BlockedUsersScreen';
