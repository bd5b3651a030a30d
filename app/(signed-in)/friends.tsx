export { FriendsScreen as default } from '../../src/features/friends/FriendsScreen';
