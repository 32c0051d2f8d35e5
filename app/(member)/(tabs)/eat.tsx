export { EatScreen as default } from '@/screens/eat/EatScreen';
