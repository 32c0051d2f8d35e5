import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dailyAverage, type MealState, type ResolvedWeek, type Shortfall } from '#domain';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { MacroColumns } from '@/components/MacroColumns';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useNutritionTargets } from '@/hooks/useMealWeek';
import { DishPicture, EmptyPlate } from './DishPicture';
import { dishSwapsOf } from './dishSwaps';
import { showShortfall, showWeekdays } from './wording';

interface Props {
  week: ResolvedWeek;
  state: MealState;
  shortfalls: readonly Shortfall[];
  onClose: () => void;
}

export function FitSheet({ week, state, shortfalls, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const targets = useNutritionTargets();
  const { library, eater } = state;
  const swaps = dishSwapsOf(week.changes);
  const titleOf = (id: string): string => library.recipes.get(id)?.title ?? t('eat.meal.unknown');

  function openSettings(): void {
    onClose();
    router.push('/nutrition');
  }

  return (
    <Sheet title={t('eat.fit.title')} onClose={onClose}>
      <Text variant="row">{t('eat.fit.averageTitle')}</Text>
      <MacroColumns values={dailyAverage(week.slots, library)} targets={targets} />
      {!targets && <Text tone="soft">{t('eat.fit.noTargetDetail')}</Text>}
      {targets && week.kind === 'published' && (
        <Text tone="soft">
          {eater.fitToGoal
            ? t('eat.fit.portions', { count: eater.householdSize })
            : t('eat.fit.fittingOff')}
        </Text>
      )}
      <Button kind="secondary" compact label={t('eat.nutrition.title')} onPress={openSettings} />
      {shortfalls.length > 0 && (
        <Section title={t('eat.fit.shortfallsTitle')}>
          {shortfalls.map((shortfall) => (
            <Banner key={shortfall.code} message={showShortfall(shortfall, week.weekStart)} />
          ))}
        </Section>
      )}
      {swaps.length > 0 && (
        <Section title={t('eat.fit.changesTitle')}>
          {swaps.map(({ key, meal, days, fromRecipeId, toRecipeId, reason }) => (
            <ListRow
              key={key}
              overline={`${t(`words.meal.${meal}`)} · ${showWeekdays(week.weekStart, days)}`}
              title={toRecipeId ? titleOf(toRecipeId) : t('eat.fit.leftEmpty')}
              detail={t('eat.fit.insteadOf', { title: titleOf(fromRecipeId) })}
              leading={
                toRecipeId ? (
                  <DishPicture recipe={library.recipes.get(toRecipeId)} style={styles.picture} />
                ) : (
                  <EmptyPlate style={styles.picture} />
                )
              }
            >
              <Text variant="smallStrong" tone="action">
                {t(`eat.fit.reason.${reason}`)}
              </Text>
            </ListRow>
          ))}
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ picture: { width: 56, height: 56 } });
