export { ProfileSettingsScreen as default } from '@/screens/settings/ProfileSettingsScreen';
