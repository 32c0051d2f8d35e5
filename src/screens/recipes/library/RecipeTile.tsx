import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type MealState, recipeConflict, waitingHours } from '#domain';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Picture } from '@/components/Picture';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { palette, radii, space } from '@/constants/theme';
import { t } from '@/i18n';
import { showNumber } from '@/i18n/format';
import { pictureUrl } from '@/services/api/mediaUrl';
import { warningOf } from '../../eat/plannedMeal';
import { openUnlessLocked } from '../../paywall/links';
import type { RecipeProps } from '../RecipeGate';
import { useIsFavourite } from '../useFavourites';

type Props = RecipeProps & Pick<MealState, 'eater' | 'library'>;

export function RecipeTile({ recipe, eater, library }: Props): ReactElement {
  const isFavourite = useIsFavourite(recipe.id);
  const warning = warningOf(recipeConflict(recipe, eater), { eater, library });
  const facts = { kcal: showNumber(recipe.kcal), protein: Math.round(recipe.proteinG) };
  const time = t('units.minutes', { count: recipe.prepMin });
  const wait = waitingHours(recipe);
  return (
    <Card
      style={styles.tile}
      onPress={() => openUnlessLocked(`/recipes/${recipe.id}`, recipe.locked)}
    >
      <Picture source={pictureUrl(recipe.imageKey, 'full')} style={styles.picture} />
      <Column gap={space.tight} style={styles.words}>
        <Text variant="row" style={styles.title}>
          {recipe.title}
        </Text>
        <Text variant="tag" tone="soft">
          {t('recipes.facts', facts)}
        </Text>
        {warning && (
          <Row gap={space.tight}>
            <Icon glyph={TriangleAlert} tone={warning.tone} size={12} />
            <Text variant="tag" tone={warning.tone} style={styles.warning}>
              {warning.label}
            </Text>
          </Row>
        )}
      </Column>
      <Row spread wrap gap={space.tight} style={styles.marks}>
        <Tag
          tone="text"
          glyph={Clock}
          label={wait > 0 ? t('recipes.timeAndWait', { time, hours: wait }) : time}
        />
        {recipe.locked && (
          <View role="img" aria-label={t('common.locked')} style={styles.disc}>
            <Icon glyph={Lock} tone="warning" size={14} />
          </View>
        )}
        {isFavourite && !recipe.locked && (
          <View role="img" aria-label={t('recipes.favourite')} style={styles.disc}>
            <Icon glyph={Heart} tone="action" size={14} filled />
          </View>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: 1.1, borderRadius: 0 },
  words: { padding: 10 },
  // Room for three lines. The grid is laid out again whenever a reused tile changes height.
  title: { minHeight: 60 },
  warning: { flexShrink: 1 },
  marks: { position: 'absolute', top: space.small, left: space.small, right: space.small },
  disc: { padding: 5, borderRadius: radii.pill, backgroundColor: palette.page },
});
