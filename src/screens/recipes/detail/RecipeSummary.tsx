import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { dateSchema, DIET_CLASSES, type DietTag, waitingHours } from '#domain';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { MacroColumns } from '@/components/MacroColumns';
import { Picture } from '@/components/Picture';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { radii } from '@/constants/theme';
import { showDate, showNumber } from '@/i18n/format';
import { pictureUrl } from '@/services/api/mediaUrl';
import { ConflictNotice } from '../ConflictNotice';
import type { RecipeProps } from '../RecipeGate';

const PICTURE_SHARE_OF_HEIGHT = 0.32;

/** A vegan dish needn't also say that it is vegetarian, pescatarian and dairy-free. */
function tellingTags(tags: readonly DietTag[]): DietTag[] {
  const [strictest, ...implied] = DIET_CLASSES.filter((diet) => tags.some((tag) => tag === diet));
  const needless: string[] = strictest === 'vegan' ? [...implied, 'dairyFree'] : implied;
  return tags.filter((tag) => !needless.includes(tag));
}

export function RecipeSummary({ recipe }: RecipeProps): ReactElement {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * PICTURE_SHARE_OF_HEIGHT;
  const { data: cookedOn } = dateSchema.safeParse(useLocalSearchParams().cooked);
  const wait = waitingHours(recipe);
  const minor = { fibre: Math.round(recipe.fibreG), sodium: showNumber(recipe.sodiumMg) };
  return (
    <>
      {recipe.imageKey && (
        <Picture
          source={pictureUrl(recipe.imageKey, 'full')}
          style={[styles.picture, { height }]}
        />
      )}
      <Column gap={6}>
        <Text role="heading" variant="title">
          {recipe.title}
        </Text>
        {!!recipe.summary && <Text tone="soft">{recipe.summary}</Text>}
      </Column>
      <ConflictNotice recipe={recipe} />
      {cookedOn && (
        <Banner
          tone="action"
          glyph={Refrigerator}
          message={`${t('recipes.detail.cookedOn', { day: showDate(cookedOn, 'weekdayLong') })} ${t('recipes.detail.reheat')}`}
        />
      )}
      {recipe.withdrawn && <Banner tone="soft" message={t('recipes.detail.withdrawn')} />}
      <Row wrap gap={6}>
        <Tag tone="text" glyph={Clock} label={t('units.minutes', { count: recipe.prepMin })} />
        {wait > 0 && <Tag tone="warning" label={t('recipes.detail.wait', { count: wait })} />}
        <Tag
          tone="text"
          glyph={Refrigerator}
          label={t('recipes.detail.keeps', { count: recipe.keepsDays })}
        />
        {tellingTags(recipe.dietTags).map((tag) => (
          <Tag key={tag} label={t(`recipes.dietTag.${tag}`)} />
        ))}
      </Row>
      <Card style={styles.macros}>
        <MacroColumns values={recipe} />
        <Text variant="small" tone="soft">
          {t('recipes.detail.perServing')} · {t('recipes.detail.minorNutrients', minor)}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ picture: { borderRadius: radii.card }, macros: { gap: 6 } });
