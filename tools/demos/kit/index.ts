// Everything that a motion is written with.
export type { Motion, Motions } from '../motion';
export * from '../props/furniture';
export * from '../props/lines';
export { machine } from '../props/machine-parts';
export {
  ball,
  beside,
  box,
  group,
  on,
  pair,
  type Point,
  type Prop,
  rod,
  tube,
} from '../props/solids';
export * from '../props/weights';
export { type Arm, type Key, type Leg, mirror, type Pose, pose } from '../rig/pose';
export type { Vec3 } from '../rig/space';
export * from './families';
export * from './holds';
export * from './stances';
export * from './timing';
