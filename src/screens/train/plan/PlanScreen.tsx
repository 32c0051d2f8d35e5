import { router, useLocalSearchParams } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listed, Plan, PlanProgress } from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useContent } from '@/hooks/useContent';
import { usePlanProgress } from '@/hooks/useTraining';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { LockedScreen } from '../LockedScreen';
import { PlanFacts, PlanPosters, PlanStanding, STATUS_TONES } from './PlanOverview';
import { PlanResults, usePlanSummary } from './PlanResults';
import { useIsWeekLocked, usePlanActions } from './usePlanActions';
import { WeekDays } from './WeekDays';
import { WeekPicker } from './WeekPicker';

const MOST_GAINS = 6;

function Results({ progress }: { progress: PlanProgress }): ReactElement | null {
  const { t } = useTranslation();
  const summary = usePlanSummary(progress);
  if (summary.workouts === 0) return null;
  return (
    <Section title={t(progress.current ? 'train.results.soFar' : 'train.results.gained')}>
      <PlanResults summary={summary} mostGains={MOST_GAINS} />
    </Section>
  );
}

function PlanFooter({ plan }: { plan: Listed<Plan> }): ReactElement {
  const { t } = useTranslation();
  const progress = usePlanProgress();
  const { start, pause, resume } = usePlanActions();
  const isOwn = progress?.plan.id === plan.id;
  const begin = (): void => void start(plan).then((saved) => saved && router.dismissTo('/'));

  if (!progress?.current) {
    return <Button label={t(isOwn ? 'train.plan.again' : 'train.plan.start')} onPress={begin} />;
  }
  if (!isOwn) return <Button label={t('train.plan.switch')} onPress={begin} />;
  return (
    <Row>
      <Button
        grow
        kind="secondary"
        glyph={RotateCcw}
        label={t('train.plan.restart')}
        onPress={begin}
      />
      {progress.status === 'paused' ? (
        <Button grow glyph={Play} label={t('train.plan.resume')} onPress={resume} />
      ) : (
        <Button grow kind="secondary" glyph={Pause} label={t('train.plan.pause')} onPress={pause} />
      )}
    </Row>
  );
}

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; week?: string }>();
  const plan = useContent('plans').byId.get(params.id);
  const progress = usePlanProgress();
  const isWeekLocked = useIsWeekLocked();
  const [pickedWeek, setPickedWeek] = useState<number>();
  const own = progress?.plan.id === params.id ? progress : null;
  if (!plan || (plan.withdrawn && !own)) return <NotFoundScreen />;

  const linkedWeek = plan.days.find(({ week }) => String(week) === params.week)?.week;
  const ownWeek = own && !isWeekLocked(own.currentWeek) ? own.currentWeek : 1;
  const week = pickedWeek ?? linkedWeek ?? ownWeek;
  if (isWeekLocked(week)) return <LockedScreen />;

  return (
    <Screen
      backTo="/train"
      title={plan.title}
      actions={
        own && (
          <Tag
            status
            tone={STATUS_TONES[own.status]}
            label={t(`train.plan.status.${own.status}`)}
          />
        )
      }
      footer={<PlanFooter plan={plan} />}
    >
      {own ? (
        <Card edge={STATUS_TONES[own.status]}>
          <PlanStanding progress={own} />
        </Card>
      ) : (
        <>
          <PlanPosters plan={plan} />
          <Text tone="soft">{plan.summary}</Text>
          <PlanFacts plan={plan} />
        </>
      )}
      <WeekPicker plan={plan} progress={own} chosenWeek={week} onChoose={setPickedWeek} />
      <WeekDays plan={plan} progress={own} week={week} />
      {own && <Results progress={own} />}
    </Screen>
  );
}
