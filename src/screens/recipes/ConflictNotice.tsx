import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { recipeConflict } from '#domain';
import { Banner } from '@/components/Banner';
import { useEater, useMealLibrary } from '@/hooks/useMealWeek';
import { showConflict } from '../eat/wording';
import type { RecipeProps } from './RecipeGate';

/** Says why a recipe doesn't suit the household, if it doesn't. */
export function ConflictNotice({ recipe }: RecipeProps): ReactElement | null {
  const { t } = useTranslation();
  const eater = useEater();
  const library = useMealLibrary();
  const conflict = recipeConflict(recipe, eater);
  if (!conflict) return null;
  return (
    <Banner
      glyph={TriangleAlert}
      tone={conflict.reason === 'allergen' ? 'danger' : 'warning'}
      message={t(`recipes.conflict.${conflict.reason}`, {
        fact: showConflict(conflict, { eater, library }),
      })}
    />
  );
}
