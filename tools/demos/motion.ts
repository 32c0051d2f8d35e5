import type { Exercise } from '#domain';
import type { FigureName } from './figure/anatomy';
import type { Prop } from './props/solids';
import type { View } from './render/camera';
import { animate, type Animation } from './rig/animation';
import { type Key, type Pose, pose } from './rig/pose';

export type FormFamily = 'squat' | 'lunge' | 'hinge' | 'plank' | 'upright';

export interface Motion {
  view: View;
  /** Laid under every key. A list is merged in order. */
  base: Pose | Pose[];
  keys: Key[];
  props?: Prop[];
  /** The form rules to meet; by default, those of the exercise's pattern. */
  form?: FormFamily | 'free';
  /** Checks that do not apply to this movement, such as 'jerk' for a punch. */
  allow?: string[];
  figure?: FigureName;
  /** The index of the key that the poster shows; by default, the furthest from the start. */
  poster?: number;
}

/** Motions by exercise id. */
export type Motions = Record<string, Motion>;

export type Subject = Pick<
  Exercise,
  'id' | 'name' | 'pattern' | 'muscles' | 'helperMuscles' | 'equipment'
>;

export interface Demo {
  exercise: Subject;
  motion: Motion;
  figure: FigureName;
  props: Prop[];
  animation: Animation;
}

/** A hand that holds something closes, unless its pose says otherwise. */
function gripsFor(props: Prop[]): Pose {
  const holds = (hand: string): boolean =>
    props.some(({ heldBy }) => heldBy === hand || heldBy === 'both');
  return { armL: holds('left') ? { curl: 1 } : {}, armR: holds('right') ? { curl: 1 } : {} };
}

export function demoOf(exercise: Subject, motion: Motion): Demo {
  const props = motion.props ?? [];
  const letters = [...exercise.id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return {
    exercise,
    motion,
    props,
    figure: motion.figure ?? (letters % 2 === 0 ? 'female' : 'male'),
    animation: animate(pose(gripsFor(props), ...[motion.base].flat()), motion.keys),
  };
}
