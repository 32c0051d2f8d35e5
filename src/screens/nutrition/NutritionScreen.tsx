import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import Salad from 'lucide-react-native/icons/salad';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { missingBodyFigures } from '#domain';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useLatestWeightKg, useNutritionSettings, useNutritionTargets } from '@/hooks/useMealWeek';
import { useFoodRestrictions, useProfile } from '@/hooks/useProfile';
import { showList } from '../eat/wording';
import { DislikedFoods } from './DislikedFoods';
import { saveSettings } from './saveSettings';
import { Targets } from './Targets';

export function NutritionScreen(): ReactElement {
  const { t } = useTranslation();
  const targets = useNutritionTargets();
  const weightKg = useLatestWeightKg();
  const { fitToGoal } = useNutritionSettings();
  const { dietPref, allergens } = useFoodRestrictions();
  const missing = missingBodyFigures(useProfile(), weightKg);
  const restrictions = [
    t(`words.diet.${dietPref}`),
    ...allergens.map((allergen) => t(`words.allergen.${allergen}`)),
  ];
  const openBodyFigures = (): void => router.push('/settings/body');
  return (
    <Screen title={t('eat.nutrition.title')} backTo="/eat">
      {targets && weightKg ? (
        <Section title={t('eat.nutrition.targets')}>
          <Targets targets={targets} weightKg={weightKg} />
          <Card>
            <SwitchRow
              title={t('eat.nutrition.fit')}
              detail={t('eat.nutrition.fitDetail')}
              value={fitToGoal}
              onChange={(isOn) => saveSettings({ fitToGoal: isOn })}
            />
          </Card>
        </Section>
      ) : (
        <EmptyState
          glyph={Target}
          title={t('eat.nutrition.missingTitle')}
          message={t('eat.nutrition.missingMessage', {
            figures: showList(missing.map((figure) => t(`eat.nutrition.figure.${figure}`))),
          })}
          action={{ label: t('eat.nutrition.addFigures'), onPress: openBodyFigures }}
        />
      )}
      <DislikedFoods />
      <Card>
        <ListRow
          glyph={Salad}
          title={t('eat.nutrition.food')}
          detail={restrictions.join(' · ')}
          onPress={() => router.push('/settings/food')}
        />
        <ListRow
          glyph={Ruler}
          title={t('eat.nutrition.body')}
          detail={t('eat.nutrition.bodyDetail')}
          onPress={openBodyFigures}
        />
      </Card>
    </Screen>
  );
}
