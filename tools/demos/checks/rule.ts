import type { Solid } from '../props/solids';
import type { Demo } from '../motion';
import type { Skeleton } from '../rig/animation';
import type { Landmark } from '../rig/landmarks';

export interface Sample {
  time: number;
  skeleton: Skeleton;
  landmarks: Landmark[];
  solids: Solid[];
}

export interface Instant extends Sample {
  demo: Demo;
  before: Sample;
  after: Sample;
}

export type Reading = readonly [part: string, amount: number];

export interface Rule {
  name: string;
  /** Follows the part's name; # stands for the amount. */
  message: string;
  limit: number;
  measure(instant: Instant): Reading[];
}

export const centimetres = (metres: number): number => metres * 100;
