import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { recipeConflict } from '#domain';
import { Banner } from '@/components/Banner';
import { useEater, useMealLibrary } from '@/hooks/useMealWeek';
import { warningOf } from '../eat/plannedMeal';
import type { RecipeProps } from './RecipeGate';

/** Says why a recipe doesn't suit the household, if it doesn't. */
export function ConflictNotice({ recipe }: RecipeProps): ReactElement | null {
  const { t } = useTranslation();
  const eater = useEater();
  const library = useMealLibrary();
  const conflict = recipeConflict(recipe, eater);
  const warning = warningOf(conflict, { eater, library });
  if (!conflict || !warning) return null;
  const message = t(`recipes.conflict.${conflict.reason}`, { fact: warning.label });
  return <Banner glyph={TriangleAlert} tone={warning.tone} message={message} />;
}
