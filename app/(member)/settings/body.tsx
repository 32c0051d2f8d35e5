export { BodySettingsScreen as default } from '@/screens/settings/BodySettingsScreen';
