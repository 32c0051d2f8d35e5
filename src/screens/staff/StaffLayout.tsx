import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { ForMembers } from '../shell/ForMembers';
import { STACK_OPTIONS } from '../shell/navigationTheme';
import { NotFoundScreen } from '../shell/NotFoundScreen';

export function StaffLayout(): ReactElement {
  const isStaff = useAccount().user.role === 'staff';
  if (!isStaff) return <NotFoundScreen />;
  return (
    <Stack
      screenOptions={STACK_OPTIONS}
      screenLayout={({ children }) => <ForMembers>{children}</ForMembers>}
    />
  );
}
