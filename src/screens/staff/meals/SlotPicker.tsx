import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  cookFresh,
  leftoverSources,
  type MealSlot,
  placeLeftovers,
  placeRecipe,
  removeSlot,
  slotAt,
  type SlotPlace,
} from '#domain';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useMealLibrary } from '@/hooks/useMealWeek';
import { showPlace } from '../../eat/wording';
import type { FormProps } from '../editor/fields';
import { Picker } from '../editor/Picker';
import type { WeekForm } from './mealForms';

// A coach's week serves one until it is fitted to a member's household.
const FOR_ONE = { householdSize: 1 };

interface Props extends FormProps<WeekForm> {
  place: SlotPlace;
  onClose: () => void;
}

export function SlotPicker({ form, change, place, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const library = useMealLibrary();
  const { slots, weekStart } = form;
  const slot = slotAt(slots, place);
  const isMain = (meal: SlotPlace['meal']): boolean => meal === 'lunch' || meal === 'dinner';
  const sources = leftoverSources(slots, place, library).filter(
    ({ meal }) => meal === place.meal || (isMain(meal) && isMain(place.meal)),
  );

  function finish(changed: MealSlot[]): void {
    change({ slots: changed });
    onClose();
  }

  return (
    <Picker
      kind="recipes"
      title={showPlace(weekStart, place)}
      suggest={(recipes, query) =>
        query ? [] : recipes.filter(({ mealType }) => mealType === place.meal)
      }
      onPick={({ id: recipeId }) =>
        change({ slots: placeRecipe(slots, place, { ...FOR_ONE, recipeId }, library) })
      }
      onClose={onClose}
    >
      {(slot || sources.length > 0) && (
        <Card inset>
          {sources.map((source) => (
            <ListRow
              key={showPlace(weekStart, source)}
              glyph={Refrigerator}
              title={t('staff.week.leftoversOf', { place: showPlace(weekStart, source) })}
              detail={library.recipes.get(source.recipeId)?.title}
              trailing={null}
              onPress={() => finish(placeLeftovers(slots, place, { ...FOR_ONE, source }, library))}
            />
          ))}
          {slot?.leftoverOf && (
            <ListRow
              glyph={CookingPot}
              title={t('staff.week.cookFresh')}
              trailing={null}
              onPress={() => finish(cookFresh(slots, place))}
            />
          )}
          {slot && (
            <ListRow
              glyph={Trash}
              title={t('staff.week.clear')}
              trailing={null}
              onPress={() => finish(removeSlot(slots, place, library))}
            />
          )}
        </Card>
      )}
    </Picker>
  );
}
