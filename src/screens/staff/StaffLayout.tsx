import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { STACK_OPTIONS } from '../shell/navigationTheme';
import { NotFoundScreen } from '../shell/NotFoundScreen';

export function StaffLayout(): ReactElement {
  const isStaff = useAccount().user.role === 'staff';
  return isStaff ? <Stack screenOptions={STACK_OPTIONS} /> : <NotFoundScreen />;
}
