import * as z from 'zod';
import { DAYS_PER_WEEK, planSchema, type Plan } from '#domain';
import { readJsonFile } from '../readJson';

const PLAN_FILES = ['plans/strength.json', 'plans/conditioning.json'];

const writtenWeekSchema = z.strictObject({
  note: z.string(),
  lighter: z.boolean().optional(),
  extraWorkSec: z.number().optional(),
  dayNotes: z.array(z.string()).length(DAYS_PER_WEEK),
});

const writtenPhaseSchema = z.strictObject({
  title: z.string(),
  summary: z.string(),
  /** The workout of each day in every week of the phase; null for rest. */
  days: z.array(z.string().nullable()).length(DAYS_PER_WEEK),
  weeks: z.array(writtenWeekSchema),
});

const writtenPlanSchema = planSchema
  .pick({ id: true, title: true, summary: true, goal: true })
  .extend({ phases: z.array(writtenPhaseSchema) })
  .strict();

function expandPlan({ phases, ...heading }: z.infer<typeof writtenPlanSchema>): Plan {
  const weeks = phases
    .flatMap((phase) => phase.weeks.map((week) => ({ ...week, phase })))
    .map((week, index) => ({ ...week, week: index + 1 }));
  return planSchema.parse({
    ...heading,
    weeks: weeks.length,
    phases: phases.map((phase) => ({
      ...phase,
      firstWeek: weeks.find((week) => week.phase === phase)?.week,
    })),
    weekNotes: weeks,
    days: weeks.flatMap(({ week, phase, dayNotes }) =>
      phase.days.map((workoutId, index) => ({
        week,
        day: index + 1,
        workoutId,
        isRest: workoutId === null,
        note: dayNotes[index],
      })),
    ),
    status: 'published',
  });
}

export function loadTrainingPlans(): Plan[] {
  return PLAN_FILES.map((file) => expandPlan(writtenPlanSchema.parse(readJsonFile(file))));
}
