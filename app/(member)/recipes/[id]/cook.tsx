export { CookingScreen as default } from '@/screens/recipes/CookingScreen';
