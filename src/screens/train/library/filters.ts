import {
  EQUIPMENT,
  equipmentAtHand,
  type EquipmentKind,
  type Listed,
  QUICK_WORKOUT_MIN,
  type TrainingLocation,
  type TrainingSetup,
  type Workout,
  WORKOUT_TYPES,
} from '#domain';

export const EQUIPMENT_CHOICES = ['none', 'mine', ...EQUIPMENT] as const;
export type EquipmentChoice = (typeof EQUIPMENT_CHOICES)[number];

export interface WorkoutFilters {
  type: Workout['type'] | null;
  location: TrainingLocation | null;
  equipment: EquipmentChoice | null;
}

export function matchesEquipment(
  needed: readonly EquipmentKind[],
  choice: EquipmentChoice | null,
  setup: TrainingSetup,
): boolean {
  if (choice === null) return true;
  if (choice === 'none') return needed.length === 0;
  if (choice === 'mine') return needed.every((kind) => equipmentAtHand(setup).includes(kind));
  return needed.includes(choice);
}

/** The library's matches: those that the member has the equipment for first, then by type. */
export function filterWorkouts(
  workouts: readonly Listed<Workout>[],
  { type, location, equipment }: WorkoutFilters,
  member: { setup: TrainingSetup; minutesOf: (workout: Listed<Workout>) => number },
): Listed<Workout>[] {
  const isQuick = (workout: Workout): boolean =>
    workout.durationMin <= QUICK_WORKOUT_MIN && member.minutesOf(workout) <= QUICK_WORKOUT_MIN;
  const placeOf = (workout: Workout): number =>
    WORKOUT_TYPES.indexOf(workout.type) +
    (matchesEquipment(workout.equipment, 'mine', member.setup) ? 0 : WORKOUT_TYPES.length);
  return workouts
    .filter((workout) => !workout.planOnly)
    .filter((workout) => !location || [location, 'any'].includes(workout.location))
    .filter((workout) => matchesEquipment(workout.equipment, equipment, member.setup))
    .filter((workout) => !type || workout.type === type || (type === 'quick' && isQuick(workout)))
    .sort((first, second) => placeOf(first) - placeOf(second));
}
