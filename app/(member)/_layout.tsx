export { MemberLayout as default } from '@/screens/shell/MemberLayout';

// A deep link opens over the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
