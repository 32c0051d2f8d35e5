import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { FittedWorkout, Plan, PlanDay, PlanDayProgress } from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { t } from '@/i18n';
import { showDate } from '@/i18n/format';
import { CoachNote } from '../CoachNote';
import { openPlanWorkout } from '../links';
import { PosterStrip } from '../PosterStrip';
import { showLengthAndKit } from '../wording';

const TONES = { done: 'done', current: 'action', upcoming: undefined } as const;

interface Props {
  plan: Plan;
  /** It has a state only in the member's own plan. */
  day: PlanDay & Partial<PlanDayProgress>;
  /** Null on a rest day. */
  workout: FittedWorkout | null;
}

export function PlanDayEntry({ plan, day, workout }: Props): ReactElement {
  const { state = 'upcoming', doneOn } = day;
  const [open, setOpen] = useState(state === 'current');
  const tone = TONES[state];
  const doneLine = doneOn && t('train.plan.doneOn', { date: showDate(doneOn, 'short') });

  return (
    <Card edge={tone} style={[styles.card, !tone && styles.withoutEdge]}>
      <ListRow
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        overline={state === 'current' ? t('train.plan.next') : undefined}
        title={workout?.title ?? t('train.plan.recovery')}
        tone={workout ? 'text' : 'soft'}
        detail={doneLine ?? (workout ? showLengthAndKit(workout) : undefined)}
        leading={
          <Column gap={0} style={styles.number}>
            <Text variant="label" tone={tone ?? 'faint'}>
              {t('train.plan.day')}
            </Text>
            <Text variant="section" tone={tone ?? 'text'}>
              {day.day}
            </Text>
          </Column>
        }
        trailing={
          <Row gap={6}>
            {state === 'done' && <Icon glyph={Check} tone="done" />}
            {!workout && <Tag status tone="soft" label={t('train.plan.rest')} />}
            <Icon glyph={open ? ChevronUp : ChevronDown} tone="faint" size={18} />
          </Row>
        }
      />
      {open && (
        <Column gap={space.gap} style={styles.body}>
          {workout && <PosterStrip blocks={workout.blocks} count={4} />}
          <CoachNote note={day.note || (workout ? '' : t('train.restAdvice'))} />
          {workout && (
            <Button
              compact
              kind="secondary"
              label={t('train.plan.seeWorkout')}
              onPress={() => openPlanWorkout(plan, day)}
            />
          )}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.small, paddingVertical: space.small, paddingHorizontal: space.gap },
  withoutEdge: { paddingLeft: space.card },
  number: { minWidth: 30, alignItems: 'center' },
  body: { paddingBottom: space.tight },
});
