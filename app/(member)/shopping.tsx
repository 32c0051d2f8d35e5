export { ShoppingScreen as default } from '@/screens/shopping/ShoppingScreen';
