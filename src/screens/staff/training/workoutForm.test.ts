import { describe, expect, it } from 'vitest';
import { buildExerciseLibrary, type Exercise } from '#domain';
import { loadStarterContent } from '../../../../backend/src/starterContent';
import { beginnerDose, newBlock, standInsAfterChange, withChoiceUndone } from './workoutForm';

const library = buildExerciseLibrary(loadStarterContent().exercises);

function exercise(id: string): Exercise {
  const found = library.byId.get(id);
  if (!found) throw new Error(`No starter exercise is called ${id}.`);
  return found;
}

const block = {
  ...newBlock('main', exercise('barbell-romanian-deadlift')),
  alternativeIds: ['dumbbell-romanian-deadlift', 'glute-bridge', 'wall-hip-hinge'],
};

describe('changing a block’s exercise', () => {
  it('drops the stand-ins of the old movement', () => {
    const kept = standInsAfterChange(block, exercise('barbell-hip-thrust'), library);
    expect(kept).toEqual(['glute-bridge']);
  });

  it('keeps the others when the movement is the same', () => {
    const kept = standInsAfterChange(block, exercise('dumbbell-romanian-deadlift'), library);
    expect(kept).toEqual(['glute-bridge', 'wall-hip-hinge']);
  });

  it('is undone on the same block after it has moved, and on no other', () => {
    const made = { exerciseId: 'barbell-hip-thrust', alternativeIds: ['glute-bridge'] };
    const { exerciseId, alternativeIds } = block;
    const twin = newBlock('main', exercise('barbell-hip-thrust'));
    const moved = [twin, { ...block, ...made }];
    expect(withChoiceUndone(moved, made, { exerciseId, alternativeIds })).toEqual([twin, block]);
  });
});

describe('what beginners do', () => {
  it('is given where it differs from what the coach wrote', () => {
    const heavy = { ...block, sets: '5', reps: '5' };
    expect(beginnerDose(heavy)).toMatchObject({ sets: 3, reps: 8, repsMax: 12 });
  });

  it('is left out where it is the same, half typed or not for them', () => {
    expect(beginnerDose({ ...block, sets: '2', reps: '8', repsMax: '12' })).toBeNull();
    expect(beginnerDose({ ...block, sets: '' })).toBeNull();
    expect(beginnerDose({ ...block, minLevel: 'advanced' })).toBeNull();
  });
});
