import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Plan, type PlanSuggestionReason, type Profile } from '#domain';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { PlanPosters } from '../train/plan/PlanOverview';

interface Props {
  plan: Plan;
  reason: PlanSuggestionReason;
  profile: Profile;
}

/** "4", or "4–5" where the weeks differ. */
function showWorkoutsAWeek({ weeks, days }: Plan): string {
  const counts = Array.from(
    { length: weeks },
    (_, index) => days.filter(({ week, isRest }) => week === index + 1 && !isRest).length,
  );
  return [...new Set([Math.min(...counts), Math.max(...counts)])].join('–');
}

export function SuggestedPlan({ plan, reason, profile }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card edge="action">
      <Text variant="label" tone="action">
        {t('train.plan.suggested')}
      </Text>
      <Text variant="title" role="heading" aria-level={2}>
        {plan.title}
      </Text>
      <PlanPosters plan={plan} unsavedProfile={profile} />
      <Text tone="soft">{t(`onboarding.reason.${reason}`)}</Text>
      <Row wrap gap={6}>
        <Tag label={t('train.plan.weeks', { count: plan.weeks })} />
        <Tag label={t('onboarding.daysAWeek', { range: showWorkoutsAWeek(plan) })} />
        <Tag label={t(`words.level.${profile.level}`)} />
        <Tag label={t(`words.location.${profile.location}`)} />
      </Row>
      {plan.phases.map((phase) => (
        <Card inset key={phase.firstWeek}>
          <ListRow
            overline={t('onboarding.fromWeek', { week: phase.firstWeek })}
            title={phase.title}
            detail={phase.summary}
          />
        </Card>
      ))}
    </Card>
  );
}
