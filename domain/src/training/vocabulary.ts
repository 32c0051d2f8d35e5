export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const LOCATIONS = ['home', 'gym'] as const;
export type TrainingLocation = (typeof LOCATIONS)[number];

/** What a member may own. A wall, a chair, a towel, a doorway and a mat are not equipment. */
export const HOME_EQUIPMENT = ['dumbbells', 'band', 'kettlebell', 'bench', 'pullupBar'] as const;
export const EQUIPMENT = [...HOME_EQUIPMENT, 'barbell', 'cable', 'machine'] as const;
export type EquipmentKind = (typeof EQUIPMENT)[number];

export const MAJOR_MUSCLES = [
  'chest',
  'back',
  'shoulders',
  'quads',
  'hamstrings',
  'glutes',
] as const;
export const MUSCLES = [
  ...MAJOR_MUSCLES,
  'biceps',
  'triceps',
  'forearms',
  'traps',
  'abs',
  'obliques',
  'lowerBack',
  'hipFlexors',
  'adductors',
  'calves',
] as const;
export type Muscle = (typeof MUSCLES)[number];

export const MOVEMENT_PATTERNS = [
  'squat',
  'lunge',
  'hinge',
  'bridge',
  'kneeFlexion',
  'kneeExtension',
  'hipAbduction',
  'hipAdduction',
  'calfRaise',
  'horizontalPush',
  'verticalPush',
  'horizontalPull',
  'verticalPull',
  'chestFly',
  'shoulderRaise',
  'rearShoulder',
  'shrug',
  'elbowFlexion',
  'elbowExtension',
  'coreBrace',
  'coreFlexion',
  'coreSide',
  'backExtension',
  'carry',
  'power',
  'conditioning',
  'mobility',
  'stretch',
] as const;
export type MovementPattern = (typeof MOVEMENT_PATTERNS)[number];
