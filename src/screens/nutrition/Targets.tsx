import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KG_PER_LB, type GoalTargets, TARGET_STEP } from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { useProfile } from '@/hooks/useProfile';
import { showNumber, showWeight } from '@/i18n/format';
import { saveSettings } from './saveSettings';

interface Props {
  targets: GoalTargets;
  weightKg: number;
}

/** Each target with its reason, adjustable within its safe range. */
export function Targets({ targets, weightKg }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { kcal, proteinG, suggested, maintenanceKcal, proteinPerKg } = targets;
  const showGrams = (grams: number): string => t('units.grams', { value: grams });
  const suggestion = (amount: string): string => t('eat.nutrition.suggested', { amount });
  const rate = t(`eat.nutrition.rate.${units}`, {
    grams: showNumber(units === 'metric' ? proteinPerKg : proteinPerKg * KG_PER_LB),
  });
  return (
    <>
      <Card edge="calories">
        <Stepper
          label={t('eat.macros.calories')}
          hint={suggestion(showNumber(suggested.kcal))}
          value={kcal}
          {...targets.kcalRange}
          step={TARGET_STEP.kcal}
          show={showNumber}
          onChange={(wanted) => saveSettings({ kcalAdjustment: wanted - suggested.kcal })}
        />
        <Text tone="soft">
          {t(`eat.nutrition.kcalReason.${targets.kcalReason}`, {
            maintenance: showNumber(maintenanceKcal),
            suggested: showNumber(suggested.kcal),
            difference: showNumber(Math.abs(suggested.kcal - maintenanceKcal)),
          })}
          {kcal !== suggested.kcal &&
            ` ${t(kcal > suggested.kcal ? 'eat.nutrition.setHigher' : 'eat.nutrition.setLower', { difference: showNumber(Math.abs(kcal - suggested.kcal)) })}`}
        </Text>
      </Card>
      <Card edge="protein">
        <Stepper
          label={t('eat.macros.protein')}
          hint={suggestion(showGrams(suggested.proteinG))}
          value={proteinG}
          {...targets.proteinRange}
          step={TARGET_STEP.proteinG}
          show={showGrams}
          onChange={(wanted) => saveSettings({ proteinAdjustmentG: wanted - suggested.proteinG })}
        />
        <Text tone="soft">
          {t(`eat.nutrition.proteinReason.${targets.proteinReason}`, { rate })}
        </Text>
      </Card>
      {(kcal !== suggested.kcal || proteinG !== suggested.proteinG) && (
        <Button
          kind="secondary"
          compact
          label={t('eat.nutrition.reset')}
          onPress={() => saveSettings({ kcalAdjustment: 0, proteinAdjustmentG: 0 })}
        />
      )}
      <Text variant="small" tone="faint">
        {t('eat.nutrition.follows', { weight: showWeight(weightKg, units) })}
      </Text>
    </>
  );
}
