import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealState, ResolvedWeek } from '#domain';
import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Segments } from '@/components/Segments';
import { attempt } from '@/hooks/useAction';
import { saveRecord } from '@/stores/records';

const KINDS = ['published', 'custom'] as const;

interface Props {
  week: ResolvedWeek;
  state: MealState;
  /** "My plans" is showing, though the week has none. */
  isInviting: boolean;
  onInvite: (isInviting: boolean) => void;
  onNewPlan: () => void;
}

/** Chooses the plan that the week follows, on Today and in the shopping list too. */
export function PlanSwitch({ week, state, isInviting, onInvite, onNewPlan }: Props): ReactElement {
  const { t } = useTranslation();
  const ownPlans = state.plans.filter(({ weekStart }) => weekStart === week.weekStart);
  const isCustom = week.kind === 'custom';

  function follow(mealPlanId: string | null): void {
    void attempt(() => saveRecord('mealWeekChoice', week.weekStart, { mealPlanId }));
  }

  function switchTo(kind: (typeof KINDS)[number]): void {
    const lastEdited = ownPlans.at(-1);
    onInvite(kind === 'custom' && !lastEdited);
    if (kind === 'published' && isCustom) follow(null);
    if (kind === 'custom' && !isCustom && lastEdited) follow(lastEdited.id);
  }

  return (
    <>
      <Row>
        <Column grow>
          <Segments
            label={t('eat.plans.which')}
            options={KINDS}
            labelOf={(kind) => t(`eat.plans.${kind}`)}
            value={isCustom || isInviting ? 'custom' : 'published'}
            onChange={switchTo}
          />
        </Column>
        <IconButton raised glyph={Plus} label={t('eat.plans.new')} onPress={onNewPlan} />
      </Row>
      {isCustom && ownPlans.length > 1 && (
        <ChipBar label={t('eat.plans.custom')}>
          {ownPlans.map(({ id, title }) => (
            <Chip
              key={id}
              role="radio"
              label={title}
              chosen={id === week.mealPlanId}
              onPress={() => follow(id)}
            />
          ))}
        </ChipBar>
      )}
    </>
  );
}
