import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type CalendarDate, cookingsInRange, weekStartOf } from '#domain';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useFullAccess } from '@/hooks/useAccount';
import { useMealLibrary, useMealWeek } from '@/hooks/useMealWeek';
import { useToday } from '@/hooks/useProfile';
import { DishPicture } from '../../eat/DishPicture';
import { openPlanner } from '../../eat/links';
import { NewPlanSheet } from '../../eat/NewPlanSheet';
import { showWeekRange } from '../../eat/wording';
import { showRange } from '../wording';
import { firstRangeOf } from './presets';
import { UnboughtLeftovers } from './UnboughtLeftovers';

const DISHES_SHOWN = 3;

interface Props {
  week: CalendarDate;
  onSetUp: () => void;
}

export function NoListYet({ week, onSetUp }: Props): ReactElement {
  const { t } = useTranslation();
  const [isPlanning, setPlanning] = useState(false);
  const today = useToday();
  const { recipes } = useMealLibrary();
  const planned = useMealWeek(week);
  const { title, slots } = planned;
  const range = firstRangeOf(planned, today);
  const isLocked = !useFullAccess() && slots.some(({ recipeId }) => recipes.get(recipeId)?.locked);
  const meals = cookingsInRange([planned], range).map(({ use }) => use);
  const dinnersFirst = [...meals.filter(({ meal }) => meal === 'dinner'), ...meals];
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
          {week === weekStartOf(today)
            ? t('shopping.empty.title')
            : t('shopping.empty.titleAhead', { range: showWeekRange(week) })}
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
          detail={showRange(range)}
          trailing={
            <Text variant="row" tone="action">
              {t('shopping.empty.change')}
            </Text>
          }
          onPress={onSetUp}
        />
      </Card>
      {isLocked ? (
        <Banner
          tone="action"
          glyph={Lock}
          message={t('shopping.empty.locked')}
          action={{ label: t('eat.plans.create'), onPress: () => setPlanning(true) }}
        />
      ) : (
        <UnboughtLeftovers range={range} week={planned} />
      )}
      {isPlanning && (
        <NewPlanSheet
          weekStart={week}
          onCreated={() => openPlanner(range.from)}
          onClose={() => setPlanning(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  welcome: { paddingVertical: space.gap },
  dishes: { justifyContent: 'center', marginBottom: space.gap },
  dish: { flex: 1, maxWidth: 140, aspectRatio: 1 },
});
