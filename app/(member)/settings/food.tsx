export { FoodSettingsScreen as default } from '@/screens/settings/FoodSettingsScreen';
