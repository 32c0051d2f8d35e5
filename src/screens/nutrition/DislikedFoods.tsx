import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Food, MAX_DISLIKED_FOODS } from '#domain';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { SearchField } from '@/components/SearchField';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useContent } from '@/hooks/useContent';
import { useNutritionSettings } from '@/hooks/useMealWeek';
import { saveWithUndo } from '@/hooks/useMealWeekEdits';
import { useSearch } from '@/hooks/useSearch';
import { saveSettings, settingsEdit } from './saveSettings';

const MOST_MATCHES = 8;

function searchTextsOf({ name }: Food): string[] {
  return [name];
}

export function DislikedFoods(): ReactElement {
  const { t } = useTranslation();
  const foods = useContent('foods');
  const { dislikedFoodIds } = useNutritionSettings();
  const [query, setQuery] = useState('');
  const found = useSearch(foods.items, query, searchTextsOf);
  const isSearching = found !== foods.items;
  const isFull = dislikedFoodIds.length >= MAX_DISLIKED_FOODS;
  const disliked = dislikedFoodIds.flatMap((id) => foods.byId.get(id) ?? []);
  const matches = isSearching && !isFull ? found.filter((food) => !disliked.includes(food)) : [];

  function remove({ id, name }: Food): void {
    const edit = settingsEdit({ dislikedFoodIds: dislikedFoodIds.filter((other) => other !== id) });
    void saveWithUndo([edit], t('eat.nutrition.dislikeRemoved', { name }));
  }

  return (
    <Section title={t('eat.nutrition.dislikes')}>
      <Text variant="small" tone="soft">
        {isFull
          ? t('eat.nutrition.dislikesFull', { count: MAX_DISLIKED_FOODS })
          : t('eat.nutrition.dislikesHint')}
      </Text>
      <SearchField label={t('eat.nutrition.dislikeSearch')} value={query} onChangeText={setQuery} />
      {isSearching && found.length === 0 && (
        <Text tone="soft">{t('eat.nutrition.dislikeNoMatch')}</Text>
      )}
      <Row wrap role="group" aria-label={t('eat.nutrition.dislikes')}>
        {[...disliked, ...matches.slice(0, MOST_MATCHES)].map((food) => {
          const chosen = disliked.includes(food);
          const add = (): void => saveSettings({ dislikedFoodIds: [...dislikedFoodIds, food.id] });
          return (
            <Chip
              key={food.id}
              glyph={chosen ? X : Plus}
              label={food.name}
              chosen={chosen}
              onPress={chosen ? () => remove(food) : add}
            />
          );
        })}
      </Row>
    </Section>
  );
}
