import type { Listed } from '../../catalogue';
import type { Profile } from '../../member/profile';
import type { Plan, PlanGoal } from '../plan';

/**
 * - `strengthGoal`, `fatLossGoal`: the plan is written for the member's goal.
 * - `fitnessMix`: general fitness gets the mix of lifting and conditioning.
 * - `onlyChoice`: no published plan has the goal that was wanted.
 */
export type PlanSuggestionReason = 'strengthGoal' | 'fatLossGoal' | 'fitnessMix' | 'onlyChoice';

const BY_GOAL: Record<Profile['goal'], { goal: PlanGoal; reason: PlanSuggestionReason }> = {
  strength: { goal: 'strength', reason: 'strengthGoal' },
  fatLoss: { goal: 'fatLoss', reason: 'fatLossGoal' },
  generalFitness: { goal: 'fatLoss', reason: 'fitnessMix' },
};

export function offeredPlans(plans: readonly Listed<Plan>[]): Plan[] {
  return plans.filter((plan) => plan.status === 'published' && !plan.withdrawn);
}

/** Both plans fit every level and place, so the goal decides. Null when none is published. */
export function suggestPlan(
  profile: Pick<Profile, 'goal'>,
  plans: readonly Listed<Plan>[],
): { plan: Plan; reason: PlanSuggestionReason } | null {
  const offered = offeredPlans(plans);
  const { goal, reason } = BY_GOAL[profile.goal];
  const plan = offered.find((candidate) => candidate.goal === goal);
  if (plan) return { plan, reason };
  return offered[0] ? { plan: offered[0], reason: 'onlyChoice' } : null;
}
