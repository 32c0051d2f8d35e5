import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SlotPlace } from '#domain';
import { Card } from '@/components/Card';
import { type Glyph, Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette, space, TOUCH_SIZE } from '@/constants/theme';
import { t } from '@/i18n';
import { PlannedDishRow } from '../eat/DishRow';
import { plannedMealAt } from '../eat/plannedMeal';
import type { Planner } from './usePlanner';

export type SlotTask = 'choose' | 'servings' | 'move';

interface ToolProps {
  glyph: Glyph;
  label: string;
  /** Names the meal too, since every card has the same tools. */
  spoken: string;
  onPress: () => void;
}

function Tool({ glyph, label, spoken, onPress }: ToolProps): ReactElement {
  return (
    <Touchable aria-label={spoken} style={styles.tool} onPress={onPress}>
      <Icon glyph={glyph} tone="action" size={16} />
      <Text variant="smallStrong">{label}</Text>
    </Touchable>
  );
}

interface Props {
  place: SlotPlace;
  planner: Planner;
  onTask: (task: SlotTask) => void;
}

export function SlotCard({ place, planner, onTask }: Props): ReactElement {
  const planned = plannedMealAt(place, planner.week, planner.state);
  const meal = t(`eat.mealInSentence.${place.meal}`);
  const count = planned?.slot.servings;
  return (
    <Card edge={planned?.warning?.tone} style={planned && styles.withTools}>
      <PlannedDishRow meal={place.meal} planned={planned} onAdd={() => onTask('choose')} />
      {count !== undefined && (
        <Row wrap spread gap={0} style={styles.tools}>
          <Tool
            glyph={Repeat2}
            label={t('eat.planner.swap')}
            spoken={t('eat.planner.swapMeal', { meal })}
            onPress={() => onTask('choose')}
          />
          <Tool
            glyph={Users}
            label={t('eat.planner.serves', { count })}
            spoken={t('eat.planner.servesMeal', { count, meal })}
            onPress={() => onTask('servings')}
          />
          <Tool
            glyph={CalendarArrowDown}
            label={t('eat.planner.move')}
            spoken={t('eat.planner.moveMeal', { meal })}
            onPress={() => onTask('move')}
          />
          <IconButton
            glyph={Trash}
            tone="soft"
            label={t('eat.planner.removeMeal', { meal })}
            onPress={() => planner.remove(place)}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  withTools: { paddingBottom: 0 },
  tools: {
    marginHorizontal: -space.card,
    paddingHorizontal: 6,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  tool: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.small,
  },
});
