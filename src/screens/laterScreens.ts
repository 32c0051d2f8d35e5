// Every screen that a launch doesn't open. On the web they are one file, fetched after the first
// paint: with a file for each route, Expo would put all that two routes share in the first load.
import '@/i18n/staffStrings';

export { CommunityScreen } from './community/CommunityScreen';
export { NewPostScreen } from './community/NewPostScreen';
export { PostScreen } from './community/PostScreen';
export { DownloadsScreen } from './downloads/DownloadsScreen';
export { EatScreen } from './eat/EatScreen';
export { LogSessionScreen } from './log/LogSessionScreen';
export { SavedLogScreen } from './log/SavedLogScreen';
export { NutritionScreen } from './nutrition/NutritionScreen';
export { FirstQuestionsScreen } from './onboarding/FirstQuestionsScreen';
export { PaywallScreen } from './paywall/PaywallScreen';
export { SubscriptionScreen } from './paywall/SubscriptionScreen';
export { PlannerScreen } from './planner/PlannerScreen';
export { PlayerScreen } from './player/PlayerScreen';
export { EntryScreen, NewEntryScreen } from './progress/EntryScreen';
export {
  AllEntriesScreen,
  PersonalBestsScreen,
  WorkoutHistoryScreen,
} from './progress/historyScreens';
export { ProgressTab } from './progress/ProgressTab';
export { CookingScreen } from './recipes/CookingScreen';
export { RecipeDetailScreen } from './recipes/RecipeDetailScreen';
export { RecipeLibraryScreen } from './recipes/RecipeLibraryScreen';
export { BodySettingsScreen } from './settings/BodySettingsScreen';
export { FoodSettingsScreen } from './settings/FoodSettingsScreen';
export { ProfileSettingsScreen } from './settings/ProfileSettingsScreen';
export { SettingsScreen } from './settings/SettingsScreen';
export { TrainingSettingsScreen } from './settings/TrainingSettingsScreen';
export { ShoppingScreen } from './shopping/ShoppingScreen';
export { ContentListScreen } from './staff/ContentListScreen';
export { EditorScreen } from './staff/EditorScreen';
export { GrantScreen } from './staff/GrantScreen';
export { ReportsScreen } from './staff/ReportsScreen';
export { StaffHomeScreen } from './staff/StaffHomeScreen';
export { InboxScreen, MemberThreadScreen } from './staff/supportScreens';
export { SupportScreen } from './support/SupportScreen';
export { ExerciseScreen } from './train/exercise/ExerciseScreen';
export { PlanScreen } from './train/plan/PlanScreen';
export { TrainScreen } from './train/TrainScreen';
export { WorkoutScreen } from './train/workout/WorkoutScreen';
