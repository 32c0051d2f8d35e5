export { LogSessionScreen as default } from '@/screens/log/LogSessionScreen';
