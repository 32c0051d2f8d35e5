import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Plan, suggestPlan } from '#domain';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useFullAccess } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useBackButton } from '@/hooks/useBackButton';
import { useContent } from '@/hooks/useContent';
import { useHasProfile } from '@/hooks/useProfile';
import { leaveAccount } from '@/stores/accountLifecycle';
import { BodyQuestions } from '../profile/BodyQuestions';
import {
  FoodQuestions,
  GoalQuestion,
  HouseholdQuestion,
  LevelQuestion,
  PlaceQuestions,
  UnitsQuestion,
} from '../profile/questions';
import { FirstLoad } from '../shell/FirstLoad';
import { StepFrame } from './StepFrame';
import { SuggestedPlan } from './SuggestedPlan';
import { useOnboarding } from './useOnboarding';

function Steps(): ReactElement {
  const { t } = useTranslation();
  const flow = useOnboarding();
  const { step, profile } = flow;
  const [wasOnboarded] = useState(useHasProfile());
  const fullAccess = useFullAccess();
  const suggestion = suggestPlan(profile, useContent('plans').items);
  const { busy, run } = useAction();
  useBackButton(step === 'goal' ? null : flow.back);
  if (wasOnboarded) return <Redirect href="/" />;

  function finish(plan: Plan | undefined): void {
    void run(async () => {
      await flow.save(plan);
      router.replace(fullAccess ? '/' : '/paywall');
    });
  }

  const question = { answers: profile, onChange: flow.changeProfile };
  const asides = {
    goal: { label: t('onboarding.signOut'), onPress: () => void run(leaveAccount) },
    body: { label: t('common.skip'), onPress: flow.skipBody },
    plan: { label: t('onboarding.decideLater'), onPress: () => finish(undefined) },
  };
  const aside = step === 'goal' || step === 'body' || step === 'plan' ? asides[step] : null;
  return (
    <StepFrame
      key={step}
      step={step}
      aside={aside && <Button kind="quiet" compact {...aside} />}
      buttons={
        <>
          {step !== 'goal' && (
            <Button grow kind="secondary" label={t('common.back')} onPress={flow.back} />
          )}
          <Button
            grow
            busy={busy}
            label={t(step === 'plan' ? 'train.plan.start' : 'common.next')}
            onPress={step === 'plan' ? () => finish(suggestion?.plan) : flow.next}
          />
        </>
      }
    >
      {step === 'goal' && <GoalQuestion {...question} />}
      {step === 'level' && <LevelQuestion {...question} />}
      {step === 'place' && <PlaceQuestions {...question} />}
      {step === 'food' && (
        <FoodQuestions answers={flow.restrictions} onChange={flow.changeRestrictions} />
      )}
      {step === 'household' && (
        <>
          <HouseholdQuestion {...question} />
          <UnitsQuestion {...question} />
        </>
      )}
      {step === 'body' && (
        <BodyQuestions
          draft={flow.body}
          errors={flow.bodyErrors}
          units={profile.units}
          onChange={flow.changeBody}
        />
      )}
      {step === 'plan' && (
        <>
          {suggestion && <SuggestedPlan {...suggestion} profile={profile} />}
          <Text variant="small" tone="faint">
            {t('onboarding.safety')}
          </Text>
        </>
      )}
    </StepFrame>
  );
}

export function FirstQuestionsScreen(): ReactElement {
  return (
    <FirstLoad>
      <Steps />
    </FirstLoad>
  );
}
