import { Tabs } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { UnreadDot } from '@/components/UnreadDot';
import { COLUMN_WIDTH, palette, space } from '@/constants/theme';
import { useHasProfile } from '@/hooks/useProfile';
import { useSupportUnread } from '@/hooks/useSupportUnread';
import { ForMembers } from './ForMembers';
import { STACK_OPTIONS } from './navigationTheme';
import { WaitingTab } from './WaitingTab';

const TABS = [
  { route: 'index', name: 'today', glyph: Sun },
  { route: 'train', name: 'train', glyph: Dumbbell },
  { route: 'eat', name: 'eat', glyph: Utensils },
  { route: 'progress', name: 'progress', glyph: ChartLine },
  { route: 'community', name: 'community', glyph: Users },
] as const;

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

type TabProps = (typeof TABS)[number] &
  Pick<TabBarProps, 'navigation'> & { selected: boolean; hasUnread: boolean };

/** A component of its own, so that a switch draws only the two tabs that change. */
function Tab({ route, name, glyph, selected, hasUnread, navigation }: TabProps): ReactElement {
  const { t } = useTranslation();
  const tone = selected ? 'action' : 'faint';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={() => navigation.navigate(route)}
      style={styles.tab}
    >
      <Icon glyph={glyph} tone={tone} size={22} />
      {hasUnread && <UnreadDot style={styles.dot} />}
      <Text variant="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.05}>
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

function TabBar({ state, navigation, insets }: TabBarProps): ReactElement | null {
  const unread = useSupportUnread();
  const hasProfile = useHasProfile();
  if (!hasProfile) return null;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <Tab
            key={tab.route}
            {...tab}
            selected={state.routes[state.index]?.name === tab.route}
            hasUnread={tab.name === 'community' && unread > 0}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ ...STACK_OPTIONS, lazy: false }}
      screenLayout={({ children }) => (
        <WaitingTab>
          <ForMembers>{children}</ForMembers>
        </WaitingTab>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: palette.line, backgroundColor: palette.page },
  tabs: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  dot: { position: 'absolute', top: space.tight, left: '60%' },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: space.small, outlineOffset: -3 },
});
