export { FirstQuestionsScreen as default } from '@/screens/onboarding/FirstQuestionsScreen';
