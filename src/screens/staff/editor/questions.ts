import type { ContentKind } from '#domain';
import { useContent } from '@/hooks/useContent';
import { useToday } from '@/hooks/useProfile';
import { t } from '@/i18n';
import type { EntryOf } from '@/services/api/staff';
import { askToConfirm } from '@/stores/confirmation';
import { effectsOfPublishing, effectsOfWithdrawing, type Situation } from './consequences';

export function useSituation(): Situation {
  return {
    today: useToday(),
    offered: {
      plans: useContent('plans').items,
      workouts: useContent('workouts').items,
      exercises: useContent('exercises').items,
      'meal-plans': useContent('meal-plans').items,
      recipes: useContent('recipes').items,
      foods: useContent('foods').items,
    },
  };
}

function ask(
  action: 'publish' | 'discard' | 'withdraw',
  paragraphs: string[],
  destructive = true,
): Promise<boolean> {
  return askToConfirm({
    title: t(`staff.editor.${action}Title`),
    message: paragraphs.join('\n\n'),
    confirmLabel: t(`staff.editor.${action}`),
    destructive,
  });
}

/** Asks only when publishing changes something that members rely on. */
export async function confirmPublishing<Kind extends ContentKind>(
  kind: Kind,
  entry: EntryOf<Kind>,
  situation: Situation,
): Promise<boolean> {
  const effects = effectsOfPublishing(kind, entry, situation);
  return effects.length === 0 || ask('publish', effects, kind === 'plans');
}

export function confirmDiscarding(wasPublished: boolean): Promise<boolean> {
  return ask('discard', [t(`staff.editor.${wasPublished ? 'discardEdit' : 'discardWhole'}`)]);
}

export async function confirmWithdrawing(
  kind: ContentKind,
  id: string,
  situation: Situation,
): Promise<boolean> {
  return kind !== 'plans' && ask('withdraw', effectsOfWithdrawing(kind, id, situation));
}
