export { RecipeDetailScreen as default } from '@/screens/recipes/RecipeDetailScreen';
