import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DAYS_PER_WEEK, type Plan, planPhaseOf, type PlanProgress } from '#domain';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette, radii, space, tintOf, TOUCH_SIZE } from '@/constants/theme';
import { t } from '@/i18n';
import { openPaywall } from '../links';
import { useIsWeekLocked } from './usePlanActions';

interface Props {
  plan: Plan;
  progress: PlanProgress | null;
  chosenWeek: number;
  onChoose: (week: number) => void;
}

function weeksByPhase(plan: Plan): { title: string; weeks: number[] }[] {
  const phases: { title: string; weeks: number[] }[] = [];
  for (let week = 1; week <= plan.weeks; week += 1) {
    const phase = planPhaseOf(plan, week);
    if (week === 1 || phase?.firstWeek === week)
      phases.push({ title: phase?.title ?? '', weeks: [] });
    phases.at(-1)?.weeks.push(week);
  }
  return phases;
}

function WeekTile({
  week,
  progress,
  chosenWeek,
  onChoose,
}: Props & { week: number }): ReactElement {
  const locked = useIsWeekLocked()(week);
  const chosen = week === chosenWeek;
  const daysDone = progress?.days.filter((day) => day.week === week && day.state === 'done').length;
  const isDone = daysDone === DAYS_PER_WEEK;
  const state = (locked && 'weekLocked') || (isDone && 'weekDone') || 'week';
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={t(`train.plan.${state}`, { week })}
      onPress={() => (locked ? openPaywall() : onChoose(week))}
      style={[styles.tile, chosen && styles.chosen]}
    >
      <Row gap={3}>
        <Text variant="row" tone={(chosen && 'action') || (locked && 'soft') || 'text'}>
          {week}
        </Text>
        {state === 'weekLocked' && <Icon glyph={Lock} size={12} tone="faint" />}
        {state === 'weekDone' && <Icon glyph={Check} size={13} tone="done" />}
      </Row>
      {progress && <ProgressBar share={(daysDone ?? 0) / DAYS_PER_WEEK} tone="done" height={3} />}
    </Touchable>
  );
}

/** The whole plan at a glance: a row of weeks for each phase. */
export function WeekPicker(props: Props): ReactElement {
  return (
    <Column role="radiogroup" aria-label={t('train.plan.weeksLabel')} gap={6}>
      {weeksByPhase(props.plan).map(({ title, weeks }, index) => (
        <Row key={weeks[0]}>
          {title !== '' && (
            <Column gap={0} style={styles.phase}>
              <Text variant="label" tone="faint">
                {t('train.plan.phase', { number: index + 1 })}
              </Text>
              <Text variant="row">{title}</Text>
            </Column>
          )}
          <Row grow wrap gap={6}>
            {weeks.map((week) => (
              <WeekTile key={week} week={week} {...props} />
            ))}
          </Row>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  phase: { width: '28%' },
  tile: {
    flexGrow: 1,
    flexBasis: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: space.small,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.action, backgroundColor: tintOf('action') },
});
