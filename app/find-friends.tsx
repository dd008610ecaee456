export { FindFriendsScreen as default } from '@/features/friends/FindFriendsScreen';
