import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { offeredPlans, suggestPlan } from '#domain';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { listPadding } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useContent } from '@/hooks/useContent';
import { useProfile } from '@/hooks/useProfile';
import { usePlanProgress } from '@/hooks/useTraining';
import { SyncNotice } from '../../shell/SyncNotice';
import { openPlan } from '../links';
import { PlanFacts, PlanPosters, PlanStanding, STATUS_TONES } from '../plan/PlanOverview';

export function PlanList(): ReactElement {
  const { t } = useTranslation();
  const { items } = useContent('plans');
  const progress = usePlanProgress();
  const suggestion = suggestPlan(useProfile(), items);
  // The member's own plan leads, even after the coach team has withdrawn it.
  const first = progress?.plan ?? suggestion?.plan;
  const others = offeredPlans(items).filter(({ id }) => id !== first?.id);

  return (
    <ScrollView contentContainerStyle={styles.list}>
      <SyncNotice />
      {(first ? [first, ...others] : others).map((plan) => {
        const own = progress?.plan.id === plan.id ? progress : null;
        return (
          <Card
            key={plan.id}
            edge={own ? STATUS_TONES[own.status] : undefined}
            onPress={() => openPlan(plan)}
          >
            <PlanPosters plan={plan} />
            <Row spread wrap>
              <Text variant="section">{plan.title}</Text>
              {own && (
                <Tag
                  status
                  tone={STATUS_TONES[own.status]}
                  label={t(`train.plan.status.${own.status}`)}
                />
              )}
              {!own && plan === first && <Tag status label={t('train.plan.suggested')} />}
            </Row>
            {own ? (
              <PlanStanding progress={own} />
            ) : (
              <>
                <Text variant="small" tone="soft">
                  {plan.summary}
                </Text>
                <PlanFacts plan={plan} />
              </>
            )}
          </Card>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { ...listPadding, gap: space.gap, paddingTop: space.tight },
});
