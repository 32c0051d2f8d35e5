export { NewPostScreen as default } from '@/screens/community/NewPostScreen';
