import type { MovementPattern } from '#domain';
import type { Demo, FormFamily } from '../motion';
import { sideName } from '../rig/landmarks';
import { radToDeg } from '../rig/space';
import { centimetres, type Reading, type Rule } from './rule';

const flatBack: Rule = {
  name: 'flatBack',
  message: 'rounds by #°; tip with pitch, not flex',
  limit: 10,
  measure: ({ skeleton: { hips, chest } }) => [
    ['the back', radToDeg(Math.asin(chest.direction([0, 1, 0]).dot(hips.direction([0, 0, 1]))))],
  ],
};

const kneesTrack: Rule = {
  name: 'kneesTrack',
  message: 'caves # cm inside the line of its foot',
  limit: 9,
  measure: ({ skeleton }) =>
    skeleton.legs
      .filter(({ bend, end }) => bend > 60 && end.origin.y < 0.095)
      .map(({ side, lower, end }) => [
        `knee${sideName(side)}`,
        centimetres(-side * end.toLocal(lower.origin).x),
      ]),
};

const balanced: Rule = {
  name: 'balance',
  message: 'is # cm outside the feet, front to back',
  limit: 9,
  measure: ({ skeleton: { hips, chest, legs }, demo }): Reading[] => {
    const leansOnProp = demo.props.some(
      (prop) => !prop.mat && (prop.equipment ?? 'bench') === 'bench',
    );
    if (leansOnProp || demo.exercise.equipment.includes('machine')) return [];
    const knees = (legs[0].lower.origin.z + legs[1].lower.origin.z) / 2;
    const centre = 0.4 * hips.origin.z + 0.38 * chest.origin.z + 0.22 * knees;
    const feet = legs.flatMap(({ end, toes }) => [end.origin.z - 0.04, toes.origin.z + 0.04]);
    return [
      ['the weight', centimetres(Math.max(Math.min(...feet) - centre, centre - Math.max(...feet)))],
    ];
  },
};

const straightLine: Rule = {
  name: 'straightLine',
  message: 'are #° out of line with the shoulders and knees',
  limit: 14,
  measure: ({ skeleton: { hips, chest, legs } }) => {
    const trunk = chest.origin.clone().sub(hips.origin);
    const angles = legs.map(({ upper }) => radToDeg(trunk.angleTo(upper.direction([0, 1, 0]))));
    return [['the hips', Math.min(...angles)]];
  },
};

const noSway: Rule = {
  name: 'noSway',
  message: 'swings by #° to move the weight',
  limit: 14,
  measure: ({ skeleton, demo }) => {
    const start = demo.animation.at(0).chest.direction([0, 1, 0]);
    return [['the trunk', radToDeg(start.angleTo(skeleton.chest.direction([0, 1, 0])))]];
  },
};

const RULES: Record<FormFamily, Rule[]> = {
  squat: [flatBack, kneesTrack, balanced],
  lunge: [flatBack, kneesTrack, balanced],
  hinge: [flatBack, balanced],
  plank: [flatBack, straightLine],
  upright: [flatBack, noSway],
};

const FAMILY_OF_PATTERN: Partial<Record<MovementPattern, FormFamily>> = {
  squat: 'squat',
  lunge: 'lunge',
  hinge: 'hinge',
  elbowFlexion: 'upright',
  shoulderRaise: 'upright',
  shrug: 'upright',
  calfRaise: 'upright',
  carry: 'upright',
};

export function formRulesFor({ exercise, motion }: Demo): Rule[] {
  const isPlank = /(plank|push-up)$/.test(exercise.id) && !/pike|bear/.test(exercise.id);
  const family = motion.form ?? (isPlank ? 'plank' : FAMILY_OF_PATTERN[exercise.pattern]);
  if (family) return family === 'free' ? [] : RULES[family];
  return /Pu(ll|sh)$|^power$/.test(exercise.pattern) ? [flatBack] : [];
}
