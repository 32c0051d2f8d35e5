import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type CalendarDate, currentList, weekStartOf } from '#domain';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useMealLibrary, useMealWeek } from '@/hooks/useMealWeek';
import { useToday } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { DishPicture } from '../../eat/DishPicture';
import { wholeWeek } from '../weekList';
import { showRange } from '../wording';

const DISHES_SHOWN = 3;

interface Props {
  week: CalendarDate;
  onSetUp: () => void;
}

export function NoListYet({ week, onSetUp }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { recipes } = useMealLibrary();
  const { title, slots } = useMealWeek(week);
  const otherList = currentList(useRecords('shoppingList').filter(({ to }) => to >= today));
  const dinnersFirst = [...slots.filter(({ meal }) => meal === 'dinner'), ...slots];
  const dishIds = [...new Set(dinnersFirst.map(({ recipeId }) => recipeId))].slice(0, DISHES_SHOWN);
  return (
    <>
      <Column style={styles.welcome}>
        <Row style={styles.dishes}>
          {dishIds.map((id) => (
            <DishPicture key={id} recipe={recipes.get(id)} style={styles.dish} />
          ))}
        </Row>
        <Text variant="section" centred>
          {t('shopping.empty.title')}
        </Text>
        <Text tone="soft" centred>
          {t('shopping.empty.message')}
        </Text>
      </Column>
      <Card>
        <ListRow
          glyph={CalendarDays}
          overline={t('shopping.setup.title')}
          title={title || t('eat.plans.published')}
          detail={showRange(wholeWeek(week))}
          trailing={
            <Text variant="row" tone="action">
              {t('shopping.empty.change')}
            </Text>
          }
          onPress={onSetUp}
        />
        {otherList && (
          <ListRow
            glyph={ListChecks}
            title={t('shopping.empty.otherList')}
            detail={showRange(otherList)}
            onPress={() => router.setParams({ week: weekStartOf(otherList.from) })}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  welcome: { paddingVertical: space.gap },
  dishes: { justifyContent: 'center', marginBottom: space.gap },
  dish: { flex: 1, maxWidth: 140, aspectRatio: 1 },
});
