export { MemberLayout as default } from '@/screens/shell/MemberLayout';
