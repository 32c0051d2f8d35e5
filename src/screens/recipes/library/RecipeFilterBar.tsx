import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DIET_TAGS, MEALS } from '#domain';
import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { FilterChip } from '../../train/library/FilterChip';
import { type RecipeFilters, TIME_LIMITS } from './filters';

interface Props {
  filters: RecipeFilters;
  onChange: (filters: RecipeFilters) => void;
}

export function RecipeFilterBar({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const change = (changed: Partial<RecipeFilters>): void => onChange({ ...filters, ...changed });
  return (
    <ChipBar label={t('recipes.filter.label')}>
      <FilterChip
        label={t('recipes.filter.meal')}
        options={MEALS}
        labelOf={(meal) => t(`words.meal.${meal}`)}
        value={filters.meal}
        onChange={(meal) => change({ meal })}
      />
      <FilterChip
        label={t('recipes.filter.diet')}
        options={DIET_TAGS}
        labelOf={(tag) => t(`recipes.dietTag.${tag}`)}
        value={filters.dietTag}
        onChange={(dietTag) => change({ dietTag })}
      />
      <FilterChip
        label={t('recipes.filter.time')}
        options={TIME_LIMITS}
        labelOf={(minutes) => t('recipes.filter.upTo', { minutes })}
        value={filters.maxMinutes}
        onChange={(maxMinutes) => change({ maxMinutes })}
      />
      <Chip
        glyph={Heart}
        label={t('recipes.filter.favourites')}
        chosen={filters.favourites}
        onPress={() => change({ favourites: !filters.favourites })}
      />
      <Chip
        glyph={House}
        label={t('recipes.filter.household')}
        chosen={filters.suitsHousehold}
        onPress={() => change({ suitsHousehold: !filters.suitsHousehold })}
      />
    </ChipBar>
  );
}
