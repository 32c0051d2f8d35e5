import {
  DAY_MS,
  buildTrainingHistory,
  currentPlanProgress,
  draftLogOf,
  localDate,
  newEnrollment,
  planDayKey,
  playerView,
  runPlayer,
  sessionLogSchema,
  startPlayer,
  suggestWorkout,
  workoutDoneEvent,
  type BlockSuggestion,
  type FittedBlock,
  type Plan,
  type PlanEvent,
  type PlanProgress,
  type PlayerState,
  type SessionLog,
  type SetInView,
  type SetTarget,
  type TrainingSetup,
  type UnitSystem,
  type WithId,
} from '#domain';
import { fitPlanDay, library, required } from './trainingContent';

const FIRST_MORNING = Date.parse('2027-01-04T08:00:00Z');
const TIME_ZONE = 'UTC';

export interface SimulatedMember {
  setup: TrainingSetup;
  units: UnitSystem;
  rpe: number;
  /** What they really do when a set is suggested. */
  perform: (set: SetInView) => SetTarget;
  isAway?: (dayNumber: number) => boolean;
}

export interface GivenAdvice {
  week: number;
  lighter: boolean;
  block: FittedBlock;
  suggestion: BlockSuggestion;
}

export interface Simulation {
  advice: GivenAdvice[];
  logs: WithId<SessionLog>[];
  progress: PlanProgress;
}

function playThrough(start: PlayerState, member: SimulatedMember): PlayerState {
  let state = start;
  let now = start.changedAt;
  while (state.finishedAt === null) {
    const { step, current } = required(playerView(state, now));
    now += step.expectedSec * 1000;
    const isCounted = step.durationSec === null;
    state = runPlayer(
      state,
      isCounted ? { type: 'completeSet', ...member.perform(current) } : { type: 'tick' },
      now,
    ).state;
  }
  return state;
}

/** Takes a member through a plan day by day, with the same rules that the app calls. */
export function simulateMember(plan: Plan, member: SimulatedMember): Simulation {
  const moment = { now: FIRST_MORNING, timeZone: TIME_ZONE };
  const enrollments = [{ ...newEnrollment(plan.id, [], moment), id: 'run' }];
  const events: PlanEvent[] = [];
  const logs: WithId<SessionLog>[] = [];
  const advice: GivenAdvice[] = [];

  for (let dayNumber = 0; ; dayNumber++) {
    const now = FIRST_MORNING + dayNumber * DAY_MS;
    const today = localDate(now, TIME_ZONE);
    const progress = required(currentPlanProgress({ plans: [plan], enrollments, events }, today));
    const day = progress.current;
    if (!day) return { advice, logs, progress };
    if (day.isRest || member.isAway?.(dayNumber)) continue;

    const history = buildTrainingHistory(logs);
    const workout = fitPlanDay(plan, day, { setup: member.setup, history });
    const suggestions = suggestWorkout(workout, { history, library, units: member.units, today });
    workout.blocks.forEach((block, index) => {
      const suggestion = required(suggestions[index]);
      if (block.kind !== 'main' || block.reps === null) return;
      advice.push({ week: day.week, lighter: workout.lighter, block, suggestion });
    });

    const planDay = { enrollmentId: 'run', planDay: planDayKey(day) };
    const played = playThrough(startPlayer({ workout, suggestions, planDay }, now), member);
    const log = sessionLogSchema.parse({ ...draftLogOf(played, TIME_ZONE), rpe: member.rpe });
    logs.push({ ...log, id: `log-${dayNumber}` });
    events.push(required(workoutDoneEvent(progress, log)));
  }
}
