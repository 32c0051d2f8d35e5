export { PostScreen as default } from '@/screens/community/PostScreen';
