import { describe, expect, it } from 'vitest';
import * as kit from '../kit';
import { demoOf, type Motion, type Subject } from '../motion';
import { problemsOf } from './check';

const exercise: Subject = {
  id: 'trial',
  name: 'Trial',
  pattern: 'squat',
  muscles: ['quads'],
  helperMuscles: [],
  equipment: [],
};
const squatTo = (change: kit.Pose): kit.Key[] =>
  kit.rep({}, kit.pose(kit.squatBottom(), { arms: kit.armsForward }, change));
const squat: Motion = { view: [45, 8], base: kit.stand(0.21, 18), keys: squatTo({}) };

const brokenRules = (change: Partial<Motion>): string[] =>
  problemsOf(demoOf(exercise, { ...squat, ...change })).map((problem) =>
    problem.replace(/:.*/, ''),
  );

describe('motion checks', () => {
  it('pass a sound squat', () => {
    expect(brokenRules({})).toEqual([]);
  });

  it.each<[string, Partial<Motion>]>([
    ['reach', { keys: squatTo({ at: [0, 1, 0] }) }],
    ['floor', { base: kit.kneeling, keys: kit.rep({}, { at: [0, 0.42, 0] }) }],
    ['float', { base: { at: [0, 1.2, 0] }, keys: kit.hold() }],
    ['slide', { keys: squatTo({ legL: { at: [0.6, 0, 0.135], lift: 0.0001 } }) }],
    ['jerk', { keys: kit.rep({}, kit.squatBottom(), { out: 0.1 }) }],
    ['inside', { keys: squatTo({ arms: { in: 'chest', at: [0, -0.1, 0] } }) }],
    ['collide', { props: [kit.step({ z: -0.3, height: 0.55 })] }],
    ['flatBack', { keys: squatTo({ flex: 20 }) }],
    ['kneesTrack', { keys: squatTo({ legs: { pole: [-0.4, 0, 1] } }) }],
    ['balance', { keys: squatTo({ at: [0, 0.5, -0.45], pitch: 0 }) }],
    [
      'straightLine',
      {
        form: 'plank',
        base: kit.highPlank,
        keys: kit.hold({ pin: 'hips', at: [0, 0.7, -0.1], pitch: 105 }),
      },
    ],
    ['noSway', { form: 'upright' }],
    ['equipment', { props: [kit.dumbbells()] }],
    ['loop', { keys: [[1, {}]] }],
  ])('catch a breach of %s', (rule, change) => {
    expect(brokenRules(change)).toContain(rule);
  });

  it('waive only the rule that a motion allows', () => {
    expect(brokenRules({ keys: squatTo({ flex: 20 }), allow: ['flatBack'] })).toEqual([]);
  });
});
