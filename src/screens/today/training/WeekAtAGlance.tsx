import Check from 'lucide-react-native/icons/check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlanDayProgress, PlanProgress } from '#domain';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette, radii, tintOf } from '@/constants/theme';
import { openPlan } from '../../train/links';

const TONES = { done: 'done', current: 'action', upcoming: 'faint' } as const;

function Day({ day: { day, state, isRest } }: { day: PlanDayProgress }): ReactElement {
  const { t } = useTranslation();
  const workoutGlyph = state === 'done' ? Check : Dumbbell;
  return (
    <Column gap={3} style={styles.day}>
      <View style={[styles.dot, styles[state], isRest && state === 'upcoming' && styles.rest]}>
        <Icon glyph={isRest ? Moon : workoutGlyph} tone={TONES[state]} size={15} />
      </View>
      <Text variant="tag" tone={TONES[state]} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {t('today.day', { day })}
      </Text>
    </Column>
  );
}

/** The seven days of the plan's current week. It opens the plan. */
export function WeekAtAGlance({ progress }: { progress: PlanProgress }): ReactElement {
  const { t } = useTranslation();
  const { plan, currentWeek: week } = progress;
  const days = progress.days.filter((day) => day.week === week);
  const done = days.filter(({ state }) => state === 'done').length;
  return (
    <Touchable
      aria-label={t('today.weekAtAGlance', { plan: plan.title, week, done, days: days.length })}
      onPress={() => openPlan(plan)}
      style={styles.week}
    >
      {days.map((day) => (
        <Day key={day.day} day={day} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  dot: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  done: { backgroundColor: tintOf('done') },
  current: { borderColor: palette.action, backgroundColor: tintOf('action') },
  upcoming: { backgroundColor: palette.line },
  rest: { borderColor: palette.line, backgroundColor: 'transparent' },
});
