export { RecipeLibraryScreen as default } from '@/screens/recipes/RecipeLibraryScreen';
