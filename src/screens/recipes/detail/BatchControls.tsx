import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SERVINGS, withFraction } from '#domain';
import { Card } from '@/components/Card';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { showServings } from '../amounts';
import { type Batch, servingsIn } from '../batch';

const BIG_BATCH = { servings: 8, timesTheRecipe: 2 };

interface Props {
  baseServings: number;
  /** What the member's plan asks for. */
  planned: Batch;
  batch: Batch;
  onChange: (batch: Batch) => void;
}

export function BatchControls({ baseServings, planned, batch, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const hasOwnPortion = planned.portion !== 1;
  const hasLeftovers = planned.leftovers > 0;
  const total = servingsIn(batch);
  const isBig = total >= BIG_BATCH.servings && total > baseServings * BIG_BATCH.timesTheRecipe;
  return (
    <Card>
      {/* Servings that the member sets are exactly what is cooked, until they switch more on. */}
      <Stepper
        label={t('recipes.detail.servings')}
        hint={hasLeftovers ? t('recipes.detail.servingsHint') : undefined}
        {...SERVINGS}
        value={batch.servings}
        onChange={(servings) => onChange({ servings, portion: 1, leftovers: 0 })}
      />
      {hasOwnPortion && (
        <SwitchRow
          title={t('recipes.detail.ownPortion', { size: withFraction(planned.portion) })}
          detail={t('recipes.detail.ownPortionDetail', { count: planned.servings })}
          value={batch.portion !== 1}
          onChange={(on) => onChange({ ...batch, portion: on ? planned.portion : 1 })}
        />
      )}
      {hasLeftovers && (
        <SwitchRow
          title={t('recipes.detail.leftovers')}
          detail={t('recipes.detail.leftoversDetail', { amount: showServings(planned.leftovers) })}
          value={batch.leftovers > 0}
          onChange={(on) => onChange({ ...batch, leftovers: on ? planned.leftovers : 0 })}
        />
      )}
      {(hasOwnPortion || hasLeftovers) && (
        <Text role="status" variant="row" tone="action">
          {t('recipes.detail.makes', { amount: showServings(total) })}
        </Text>
      )}
      {hasLeftovers && batch.leftovers === 0 && (
        <Text role="status" variant="small" tone="warning">
          {t('recipes.detail.withoutLeftovers')}
        </Text>
      )}
      {isBig && (
        <Text variant="small" tone="soft">
          {t('recipes.detail.bigBatch')}
        </Text>
      )}
    </Card>
  );
}
