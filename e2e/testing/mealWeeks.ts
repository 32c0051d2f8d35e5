import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { Meal, MealSlot } from '#domain';
import { type ApiMember, createMember, type MemberOptions } from '../../tools/testing/apiMember';
import { openAs } from '../../tools/testing/signedInPage';
import { screenOf, test as base } from './fixtures';

export const MONDAY = '2025-11-03';

interface EaterOptions extends MemberOptions {
  path: string;
  /** The device's clock; by default noon on the Wednesday after `MONDAY`. */
  now?: string;
  /** Gives her the figures for a fat-loss target of 1,600 kcal and 115 g of protein. */
  hasTargets?: boolean;
  /** A custom plan that the week of `MONDAY` follows. */
  slots?: MealSlot[];
}

export function slot(
  day: number,
  meal: Meal,
  recipeId: string,
  rest?: Partial<MealSlot>,
): MealSlot {
  return { day, meal, recipeId, servings: 2, portion: 1, leftoverOf: null, ...rest };
}

const BODY = { goal: 'fatLoss', sex: 'female', birthYear: 1990, heightCm: 168 } as const;
const UNMEASURED = { waistCm: null, hipsCm: null, chestCm: null, photoKey: null, note: null };

export const test = base.extend<{ joinToEat: (options: EaterOptions) => Promise<ApiMember> }>({
  joinToEat: ({ server, page }, provide) =>
    provide(async ({ path, now = '2025-11-05T12:00:00Z', hasTargets, slots, ...options }) => {
      const profile = { ...(hasTargets && BODY), ...options.profile };
      const member = await createMember(server, { ...options, profile });
      if (hasTargets) {
        const entry = { date: MONDAY, weightKg: 74, ...UNMEASURED };
        await member.save('progressEntry', randomUUID(), entry);
      }
      if (slots) {
        const mealPlanId = randomUUID();
        const plan = { kind: 'custom', title: 'Family week', weekStart: MONDAY, slots };
        await member.save('mealPlan', mealPlanId, plan);
        await member.save('mealWeekChoice', MONDAY, { mealPlanId });
      }
      await page.clock.setSystemTime(now);
      await openAs(page, server.url, member, path);
      return member;
    }),
});

/** Cells of the week grid, by place: "Wednesday lunch", or a pattern for several. */
export function cells(page: Page, place = '\\w+ (breakfast|lunch|dinner|snack)'): Locator {
  return screenOf(page).getByRole('button', { name: new RegExp(`^${place}: `) });
}

/** The day's calories, among its macro columns. */
export function calories(scope: Locator): Locator {
  return scope.getByRole('group', { name: /^Calories: / });
}

export async function caloriesShown(scope: Locator): Promise<number> {
  const label = (await calories(scope).getAttribute('aria-label')) ?? '';
  return Number(/[\d,]+/.exec(label)?.[0].replace(',', ''));
}
