export { TrainingSettingsScreen as default } from '@/screens/settings/TrainingSettingsScreen';
