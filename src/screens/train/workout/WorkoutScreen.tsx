import { router, useLocalSearchParams } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Feather from 'lucide-react-native/icons/feather';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { planDayKey, type Workout } from '#domain';
import { AfterFirstPaint } from '@/components/AfterFirstPaint';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useActiveWorkout } from '@/hooks/useActiveWorkout';
import { useContent } from '@/hooks/useContent';
import { DownloadButton } from '../../downloads/DownloadButton';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { CoachNote } from '../CoachNote';
import { LockedScreen } from '../LockedScreen';
import { useIsWeekLocked, usePlanActions } from '../plan/usePlanActions';
import { PosterStrip } from '../PosterStrip';
import { useDayNote } from '../useDayNote';
import { showEquipment, showPlanDay } from '../wording';
import { WorkoutWords } from '../WorkoutWords';
import { BlockList } from './BlockList';
import { SessionOptions } from './SessionOptions';
import { type DayOfPlan, type Session, useSession } from './useSession';

function Facts({ session: { fitted } }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap={6}>
      <Tag glyph={Clock} label={t('units.minutes', { count: fitted.durationMin })} />
      {fitted.equipment.length === 0 && <Tag label={t('words.noEquipment')} />}
      {fitted.equipment.map((kind) => (
        <Tag key={kind} label={t(`words.equipment.${kind}`)} />
      ))}
      {fitted.lighter && <Tag glyph={Feather} label={t('train.lighterWeek')} />}
    </Row>
  );
}

/** Says so when finishing this workout won't move the plan on. */
function PlanNotice({ session: { dueIn } }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const { resume } = usePlanActions();
  if (!dueIn) return <Banner tone="soft" message={t('train.workout.notDue')} />;
  if (dueIn.status !== 'paused') return null;
  return (
    <Banner
      message={t('train.workout.paused')}
      action={{ label: t('train.plan.resume'), onPress: resume }}
    />
  );
}

/** Apart from the screen, which stays behind the player and should not be drawn for every set. */
function StartButton({
  workoutId,
  session,
}: {
  workoutId: string;
  session: Session;
}): ReactElement {
  const { t } = useTranslation();
  const active = useActiveWorkout();
  return active?.workoutId === workoutId ? (
    <Button
      glyph={Play}
      label={t(active.isFinished ? 'today.saveLog' : 'today.resumeWorkout')}
      onPress={() => router.push(active.href)}
    />
  ) : (
    <Button
      glyph={Play}
      label={t('train.workout.start')}
      disabled={session.fitted.blocks.length === 0}
      onPress={session.start}
    />
  );
}

function WorkoutDetail({
  workout,
  dayOfPlan,
}: {
  workout: Workout;
  dayOfPlan: DayOfPlan | null;
}): ReactElement {
  const { t } = useTranslation();
  const session = useSession(workout, dayOfPlan);
  const [explaining, setExplaining] = useState(false);
  const { fitted } = session;
  const dueNote = useDayNote(dayOfPlan?.day);
  const missingKit = workout.equipment.filter((kind) => !fitted.equipment.includes(kind));

  return (
    <Screen
      backTo={dayOfPlan ? '/' : '/train'}
      overline={dayOfPlan ? showPlanDay(dayOfPlan.day) : t(`words.workoutType.${workout.type}`)}
      title={workout.title}
      actions={
        <IconButton
          glyph={CircleQuestionMark}
          tone="soft"
          label={t('train.words.title')}
          onPress={() => setExplaining(true)}
        />
      }
      footer={<StartButton workoutId={workout.id} session={session} />}
    >
      <PosterStrip blocks={fitted.blocks} count={3} />
      <Facts session={session} />
      {workout.summary !== '' && <Text tone="soft">{workout.summary}</Text>}
      {dayOfPlan && <CoachNote note={session.dueIn ? dueNote : dayOfPlan.day.note} />}
      {dayOfPlan && <PlanNotice session={session} />}
      {!workout.planOnly && missingKit.length > 0 && (
        <Banner
          tone="soft"
          message={t('train.workout.adapted', { kit: showEquipment(missingKit).toLowerCase() })}
        />
      )}
      <SessionOptions session={session} />
      <AfterFirstPaint>
        <DownloadButton id={workout.id} title={workout.title} workouts={[fitted]} />
        <BlockList session={session} />
      </AfterFirstPaint>
      {explaining && <WorkoutWords onClose={() => setExplaining(false)} />}
    </Screen>
  );
}

export function WorkoutScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; plan?: string; day?: string }>();
  const workout = useContent('workouts').byId.get(params.id);
  const plan = useContent('plans').byId.get(params.plan ?? '');
  const isWeekLocked = useIsWeekLocked();
  const day = plan?.days.find(
    (entry) => entry.workoutId === params.id && planDayKey(entry) === params.day,
  );
  if (!workout) return <NotFoundScreen />;
  if (workout.locked || (day && isWeekLocked(day.week))) return <LockedScreen />;
  return <WorkoutDetail workout={workout} dayOfPlan={plan && day ? { plan, day } : null} />;
}
