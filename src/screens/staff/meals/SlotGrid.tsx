import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  cookingMinutes,
  dayTotals,
  MEALS,
  slotAt,
  type SlotPlace,
  WEEK_DAYS,
  WEEK_PLACES,
} from '#domain';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { palette, radii, space } from '@/constants/theme';
import { useMealLibrary } from '@/hooks/useMealWeek';
import { DishPicture } from '../../eat/DishPicture';
import { showKcal, showPlace, showProtein, showWeekday } from '../../eat/wording';
import type { FormProps } from '../editor/fields';
import type { WeekForm } from './mealForms';
import { SlotPicker } from './SlotPicker';

const WIDTH_FOR_COLUMNS = 900;
const PICTURE_SIZE = 48;

interface CellProps {
  form: WeekForm;
  place: SlotPlace;
  inColumns: boolean;
  onPress: () => void;
}

function SlotCell({ form, place, inColumns, onPress }: CellProps): ReactElement {
  const { t } = useTranslation();
  const slot = slotAt(form.slots, place);
  const recipe = useMealLibrary().recipes.get(slot?.recipeId ?? '');
  const title = recipe?.title ?? t('staff.week.choose');
  const source = slot?.leftoverOf && showPlace(form.weekStart, slot.leftoverOf);
  const cooked = source ? t('staff.week.leftoversOf', { place: source }) : undefined;
  const detail = recipe?.withdrawn ? t('staff.state.withdrawn') : cooked;
  const spoken = [showPlace(form.weekStart, place), title, detail].filter(Boolean).join(', ');
  return (
    <ListRow
      aria-label={spoken}
      overline={t(`words.meal.${place.meal}`)}
      title={title}
      detail={detail}
      tone={recipe ? 'text' : 'action'}
      leading={
        recipe ? (
          <DishPicture recipe={recipe} style={styles.picture} />
        ) : (
          <View style={[styles.picture, styles.blank]}>
            <Icon glyph={Plus} tone="action" />
          </View>
        )
      }
      trailing={null}
      style={[styles.cell, inColumns && styles.column]}
      onPress={onPress}
    />
  );
}

export function SlotGrid({ form, change }: FormProps<WeekForm>): ReactElement {
  const { t } = useTranslation();
  const library = useMealLibrary();
  const inColumns = useWindowDimensions().width >= WIDTH_FOR_COLUMNS;
  const [editing, setEditing] = useState<SlotPlace | null>(null);
  const { slots, weekStart } = form;
  return (
    <Section title={t('staff.week.filled', { count: slots.length, total: WEEK_PLACES.length })}>
      <Text variant="small" tone="soft">
        {t('staff.week.fitting')}
      </Text>
      {WEEK_DAYS.map((day) => {
        const { kcal, proteinG } = dayTotals(slots, day, library);
        const isFull = MEALS.every((meal) => slotAt(slots, { day, meal }));
        return (
          <Card key={day} edge={isFull ? 'done' : 'edge'}>
            <Row wrap spread gap={2} style={styles.day}>
              <Text variant="row">{showWeekday(weekStart, day)}</Text>
              <Text variant="small" tone="soft">
                {t('staff.week.totals', {
                  kcal: showKcal(kcal),
                  protein: showProtein(proteinG),
                  minutes: cookingMinutes(slots, day, library),
                })}
              </Text>
            </Row>
            <View style={[styles.cells, inColumns && styles.columns]}>
              {MEALS.map((meal) => (
                <SlotCell
                  key={meal}
                  {...{ form, inColumns }}
                  place={{ day, meal }}
                  onPress={() => setEditing({ day, meal })}
                />
              ))}
            </View>
          </Card>
        );
      })}
      {editing && (
        <SlotPicker form={form} change={change} place={editing} onClose={() => setEditing(null)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  cells: { gap: space.small },
  columns: { flexDirection: 'row' },
  cell: { padding: space.small, borderRadius: radii.control, backgroundColor: palette.inset },
  column: { flex: 1 },
  day: { columnGap: space.gap },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  blank: { alignItems: 'center', justifyContent: 'center' },
});
