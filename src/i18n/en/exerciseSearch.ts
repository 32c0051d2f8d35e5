import type { MovementPattern, Muscle } from '#domain';

interface EverydayWords {
  muscle: Partial<Record<Muscle, string>>;
  pattern: Partial<Record<MovementPattern, string>>;
  /** By a part of the exercise's name. */
  name: Record<string, string>;
  noEquipment: string;
}

/** What people type who don't know the gym's words. These are searched and never shown. */
export const everydayWords: EverydayWords = {
  muscle: {
    chest: 'pecs',
    back: 'lats',
    shoulders: 'delts',
    quads: 'legs thighs',
    hamstrings: 'legs thighs',
    adductors: 'legs thighs',
    calves: 'legs',
    glutes: 'bum butt bottom hips',
    hipFlexors: 'hips',
    biceps: 'arms',
    triceps: 'arms',
    forearms: 'arms grip',
    abs: 'core stomach tummy belly',
    obliques: 'core stomach waist',
  },
  pattern: { conditioning: 'cardio', mobility: 'warm-up warmup', stretch: 'stretching cool-down' },
  name: { 'Push-Up': 'press-up pressup', Jack: 'star jump' },
  noEquipment: 'no equipment bodyweight',
};
