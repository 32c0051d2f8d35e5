import { describe, expect, it } from 'vitest';
import {
  EQUIPMENT,
  LEVELS,
  MAJOR_MUSCLES,
  MOVEMENT_PATTERNS,
  type Exercise,
  type MovementPattern,
} from '#domain';
import { loadExercises } from './exercises';

const MAIN_PATTERNS: MovementPattern[] = [
  'squat',
  'lunge',
  'hinge',
  'bridge',
  'kneeFlexion',
  'horizontalPush',
  'verticalPush',
  'horizontalPull',
  'verticalPull',
  'shoulderRaise',
  'rearShoulder',
  'coreBrace',
  'coreFlexion',
];
const LOADED_PATTERNS: MovementPattern[] = [
  'squat',
  'lunge',
  'hinge',
  'bridge',
  'horizontalPush',
  'verticalPush',
  'horizontalPull',
  'verticalPull',
];

const exercises = loadExercises();
const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
const bodyweight = exercises.filter((exercise) => exercise.equipment.length === 0);

function idsWhere(predicate: (exercise: Exercise) => boolean): string[] {
  return exercises.filter(predicate).map((exercise) => exercise.id);
}

function repeated(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[a-z']+/g) ?? [];
}

function levelRank(exercise: Exercise): number {
  return LEVELS.indexOf(exercise.difficulty);
}

function beginnerBodyweight(pattern: MovementPattern): Exercise[] {
  return bodyweight.filter(
    (exercise) => exercise.pattern === pattern && exercise.difficulty === 'beginner',
  );
}

describe('the exercise library', () => {
  it('holds more than 300 exercises, at least 135 of them with no equipment', () => {
    expect(exercises.length).toBeGreaterThan(300);
    expect(bodyweight.length).toBeGreaterThanOrEqual(135);
  });

  it.each(['id', 'name', 'cue'] as const)('repeats no %s', (field) => {
    expect(repeated(exercises.map((exercise) => exercise[field].toLowerCase()))).toEqual([]);
  });

  it('names one to three prime movers and counts no muscle twice', () => {
    expect(idsWhere(({ muscles }) => muscles.length < 1 || muscles.length > 3)).toEqual([]);
    expect(
      idsWhere(({ muscles, helperMuscles }) => repeated([...muscles, ...helperMuscles]).length > 0),
    ).toEqual([]);
  });

  it('keeps jumps from beginners and Olympic lifts for the advanced', () => {
    expect(idsWhere(({ id, highImpact }) => /jump|^burpee/.test(id) && !highImpact)).toEqual([]);
    expect(
      idsWhere(({ highImpact, difficulty }) => highImpact && difficulty === 'beginner'),
    ).toEqual([]);
    expect(
      idsWhere(({ id, difficulty }) => /clean|snatch/.test(id) && difficulty !== 'advanced'),
    ).toEqual([]);
  });
});

describe('coverage', () => {
  it('uses every pattern and every kind of equipment', () => {
    expect(new Set(exercises.map((exercise) => exercise.pattern))).toEqual(
      new Set(MOVEMENT_PATTERNS),
    );
    expect(new Set(exercises.flatMap((exercise) => exercise.equipment))).toEqual(
      new Set(EQUIPMENT),
    );
  });

  it.each(MAIN_PATTERNS)('gives a beginner with nothing two counted %s moves', (pattern) => {
    expect(
      beginnerBodyweight(pattern).filter((exercise) => !exercise.timed).length,
    ).toBeGreaterThanOrEqual(2);
  });

  it.each(LOADED_PATTERNS)(
    'can load a beginner’s %s with dumbbells, a band or a kettlebell alone',
    (pattern) => {
      const kits = exercises
        .filter((exercise) => exercise.pattern === pattern && exercise.difficulty === 'beginner')
        .map((exercise) => exercise.equipment.join('+'));
      expect(kits).toEqual(expect.arrayContaining(['dumbbells', 'band', 'kettlebell']));
    },
  );

  it.each(LOADED_PATTERNS)('has a bodyweight %s beyond beginner level', (pattern) => {
    expect(
      bodyweight.some((exercise) => exercise.pattern === pattern && levelRank(exercise) > 0),
    ).toBe(true);
  });

  it('gives a beginner with nothing at least 14 conditioning moves', () => {
    expect(beginnerBodyweight('conditioning').length).toBeGreaterThanOrEqual(14);
  });

  it.each(['mobility', 'stretch'] as const)(
    'reaches every major muscle with beginner %s',
    (pattern) => {
      const muscles = beginnerBodyweight(pattern).flatMap((exercise) => [
        ...exercise.muscles,
        ...exercise.helperMuscles,
      ]);
      expect(muscles).toEqual(expect.arrayContaining([...MAJOR_MUSCLES]));
    },
  );
});

describe.each([
  { link: 'easierId', direction: -1 },
  { link: 'harderId', direction: 1 },
] as const)('$link', ({ link, direction }) => {
  function isBroken(exercise: Exercise): boolean {
    const neighbourId = exercise[link];
    if (neighbourId === null) return false;
    const neighbour = exercisesById.get(neighbourId);
    if (neighbour?.pattern !== exercise.pattern) return true;
    return (levelRank(neighbour) - levelRank(exercise)) * direction < 0;
  }

  function loops(start: Exercise): boolean {
    const visited = new Set<string>();
    for (
      let id: string | null = start.id;
      id !== null;
      id = exercisesById.get(id)?.[link] ?? null
    ) {
      if (visited.has(id)) return true;
      visited.add(id);
    }
    return false;
  }

  it('stays in the pattern and never goes the wrong way in level', () => {
    expect(idsWhere(isBroken)).toEqual([]);
  });

  it('always comes to an end', () => {
    expect(idsWhere(loops)).toEqual([]);
  });

  it('never asks a bodyweight move for equipment', () => {
    const neighbours = bodyweight.flatMap(
      (exercise) => exercisesById.get(exercise[link] ?? '') ?? [],
    );
    expect(neighbours.filter((neighbour) => neighbour.equipment.length > 0)).toEqual([]);
  });
});

describe('coaching text', () => {
  const tips = exercises.flatMap((exercise) => exercise.formTips);

  it('has a short cue that can be spoken', () => {
    expect(
      idsWhere(({ cue }) => !/^[A-Z][a-zA-Z ,'-]+\.$/.test(cue) || wordsOf(cue).length > 12),
    ).toEqual([]);
  });

  it('has at least four tips, the third on breathing', () => {
    expect(idsWhere(({ formTips }) => formTips.length < 4)).toEqual([]);
    const breathing = /breath|inhal|exhal|\bair\b|lungs|sniff|hiss|blow|puff|fill/i;
    expect(idsWhere(({ formTips }) => !breathing.test(formTips[2] ?? ''))).toEqual([]);
  });

  it('repeats no tip', () => {
    expect(repeated(tips.map((tip) => wordsOf(tip).join(' ')))).toEqual([]);
  });
});
