import {
  buildMealLibrary,
  type CalendarDate,
  changesShopping,
  type CoachWeek,
  type ContentByKind,
  type ContentKind,
  contentUsing,
  type Food,
  isUnlikelyServing,
  likelierKcal,
  type OfferedContent,
  type Recipe,
  suitabilityChange,
  weekPutInPlace,
  weekShortfalls,
  weekStartOf,
} from '#domain';
import { t } from '@/i18n';
import { showKcal, showShortfall } from '../../eat/wording';
import { nameOf } from './forms';

const USERS_NAMED = 2;

export interface Situation {
  offered: OfferedContent;
  today: CalendarDate;
}

function usedIn(kind: ContentKind, id: string, { offered }: Situation): string[] {
  const users = contentUsing(kind, id, offered);
  if (users.length === 0) return [];
  const named = users.slice(0, USERS_NAMED).map((user) => `“${nameOf(user)}”`);
  const count = users.length - named.length;
  return [t('staff.effects.usedIn', { names: named.join(', '), count })];
}

function whoMayEat(before: Food | Recipe, after: Food | Recipe): string[] {
  const { gainedDiets, lostDiets, ...allergens } = suitabilityChange(before, after);
  const words = {
    addedAllergens: allergens.addedAllergens.map((name) => t(`words.allergen.${name}`)),
    removedAllergens: allergens.removedAllergens.map((name) => t(`words.allergen.${name}`)),
    lostDiets: lostDiets.map((diet) => t(`words.diet.${diet}`)),
    gainedDiets: gainedDiets.map((diet) => t(`words.diet.${diet}`)),
  };
  return (Object.keys(words) as (keyof typeof words)[])
    .filter((change) => words[change].length > 0)
    .map((change) =>
      t(`staff.effects.${change}`, { names: words[change].join(', ').toLowerCase() }),
    );
}

function thisWeek(id: string, edited: CoachWeek | null, { offered, today }: Situation): string[] {
  const week = weekPutInPlace(today, offered['meal-plans'], id, edited);
  if (!week) return [];
  const effect = week.id === id ? 'thisWeek' : 'anotherWeek';
  return [t(`staff.effects.${effect}`, { title: week.title })];
}

function doubtsAboutWeek({ weekStart, slots }: CoachWeek, { offered, today }: Situation): string[] {
  const thisMonday = weekStartOf(today);
  const library = buildMealLibrary({ ...offered, coachWeeks: [] });
  const longDays = weekShortfalls(slots, null, library).filter(
    ({ code }) => code === 'cookingTime',
  );
  return [
    ...(weekStart && weekStart < thisMonday ? [t('staff.effects.weekOver')] : []),
    ...longDays.map((shortfall) => showShortfall(shortfall, thisMonday)),
  ];
}

function doubtsAboutFood(before: Food | null, after: Food): string[] {
  const likelier = likelierKcal(after);
  const isNew =
    !before || likelierKcal(before) !== likelier || before.per100g.kcal !== after.per100g.kcal;
  if (likelier === null || !isNew) return [];
  return [
    t('staff.effects.unlikelyFood', {
      typed: showKcal(after.per100g.kcal),
      likelier: showKcal(likelier),
    }),
  ];
}

const ON_PUBLISHING: {
  [Kind in ContentKind]?: (
    before: ContentByKind[Kind] | null,
    after: ContentByKind[Kind],
    situation: Situation,
  ) => string[];
} = {
  foods(before, after, situation) {
    const effects = before ? whoMayEat(before, after) : [];
    const uses = effects.length > 0 ? usedIn('foods', after.id, situation) : [];
    return [...doubtsAboutFood(before, after), ...effects, ...uses];
  },
  recipes(before, after) {
    if (before && !changesShopping(before, after)) return [];
    return [
      ...(isUnlikelyServing(after)
        ? [t('staff.effects.unlikely', { kcal: showKcal(after.kcal) })]
        : []),
      ...(before ? [...whoMayEat(before, after), t('staff.effects.shopping')] : []),
    ];
  },
  'meal-plans': (_before, after, situation) => [
    ...thisWeek(after.id, after, situation),
    ...doubtsAboutWeek(after, situation),
  ],
};

/** What publishing would do to things that members already have. Empty if it upsets nothing. */
export function effectsOfPublishing<Kind extends ContentKind>(
  kind: Kind,
  { published, draft }: Record<'published' | 'draft', ContentByKind[Kind] | null>,
  situation: Situation,
): string[] {
  const after = draft ?? published;
  return (after && ON_PUBLISHING[kind]?.(published, after, situation)) ?? [];
}

export function effectsOfWithdrawing(
  kind: Exclude<ContentKind, 'plans'>,
  id: string,
  situation: Situation,
): string[] {
  return [
    t(`staff.effects.withdrawn.${kind}`),
    ...(kind === 'meal-plans' ? thisWeek(id, null, situation) : []),
    ...usedIn(kind, id, situation).map((uses) => t('staff.effects.holdsUp', { uses })),
  ];
}
