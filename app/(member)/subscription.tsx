export { SubscriptionScreen as default } from '@/screens/paywall/SubscriptionScreen';
