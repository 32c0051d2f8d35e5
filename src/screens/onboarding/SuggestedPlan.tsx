import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Plan, type PlanSuggestionReason, type Profile } from '#domain';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';

interface Props {
  plan: Plan;
  reason: PlanSuggestionReason;
  profile: Profile;
}

export function SuggestedPlan({ plan, reason, profile }: Props): ReactElement {
  const { t } = useTranslation();
  const workoutsAWeek = plan.days.filter((day) => day.week === 1 && !day.isRest).length;
  return (
    <Card edge="action">
      <Text variant="label" tone="action">
        {t('onboarding.suggested')}
      </Text>
      <Text variant="title" role="heading" aria-level={2}>
        {plan.title}
      </Text>
      <Text tone="soft">{t(`onboarding.reason.${reason}`)}</Text>
      <Row wrap gap={6}>
        <Tag label={t('onboarding.weeks', { count: plan.weeks })} />
        <Tag label={t('onboarding.daysAWeek', { count: workoutsAWeek })} />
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
