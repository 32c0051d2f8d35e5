import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ForMembers } from './ForMembers';
import { STACK_OPTIONS } from './navigationTheme';

const NAVIGATORS = ['(tabs)', 'staff'];

export function MemberLayout(): ReactElement {
  return (
    <Stack
      screenOptions={STACK_OPTIONS}
      screenLayout={({ route, children }) =>
        NAVIGATORS.includes(route.name) ? children : <ForMembers>{children}</ForMembers>
      }
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
