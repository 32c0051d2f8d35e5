import { type Side } from '../rig/space';
import { pedestal } from './furniture';
import { box, group, type Joint, type Prop } from './solids';

export const sided = (joint: 'hand' | 'knee' | 'ankle' | 'foot', side: Side): Joint =>
  `${joint}${side === 1 ? 'L' : 'R'}`;

export const machine = (...parts: Prop[]): Prop => group(parts, { equipment: 'machine' });

export const gripped = (prop: Prop): Prop => ({ ...prop, heldBy: 'both' });

export const stool = (z = 0.03): Prop =>
  group([box([0, 0.395, z], [0.34, 0.07, 0.36]), pedestal([0, 0.37, z])]);
