import type { Quaternion, Vector3 } from '../three';
import type { Pin, Space, Trunk } from './pose';
import { aboutX, aboutY, aboutZ, chain, Frame, vector } from './space';

export const BONE = { thigh: 0.43, shin: 0.42, upperArm: 0.3, forearm: 0.26 } as const;
export const HIP_HALF_WIDTH = 0.088;
export const SHOULDER_HALF_WIDTH = 0.175;

export interface TrunkFrames {
  /** Upright, but turned the way the body faces. */
  heading: Frame;
  hips: Frame;
  waist: Frame;
  ribs: Frame;
  /** Midway between the shoulder joints. */
  chest: Frame;
  neck: Frame;
  head: Frame;
}

const bendBy = (forward = 0, left = 0, turn = 0, share = 1): Quaternion =>
  chain(aboutX(forward * share), aboutZ(-left * share), aboutY(turn * share));

function pinnedPoint(pin: Pin, { hips, chest }: TrunkFrames): Vector3 {
  if (pin === 'shoulders') return chest.origin.clone();
  const drop = { hips: 0, knees: BONE.thigh, ankles: BONE.thigh + BONE.shin }[pin];
  return hips.point([0, -drop, 0]);
}

export function solveTrunk(trunk: Trunk): TrunkFrames {
  const { yaw = 0, flex, sideBend, twist, nod, look, tilt } = trunk;
  const hips = new Frame(
    undefined,
    chain(aboutY(yaw), bendBy(trunk.pitch, trunk.roll, trunk.spin)),
  );
  const curved = (share: number): Quaternion =>
    chain(hips.rotation, bendBy(flex, sideBend, twist, share));
  const waist = new Frame(hips.point([0, 0.13, 0]), curved(0.45));
  const ribs = new Frame(waist.point([0, 0.15, 0]), curved(1));
  const chest = ribs.child([0, 0.2, -0.005]);
  const neck = ribs.child([0, 0.25, -0.012], bendBy(nod, tilt, look, 0.5));
  const head = new Frame(
    neck.point([0, 0.08, 0.015]),
    chain(ribs.rotation, bendBy(nod, tilt, look)),
  );
  const heading = new Frame(undefined, aboutY(yaw));
  const frames = { heading, hips, waist, ribs, chest, neck, head };

  const shift = vector(trunk.at ?? [0, 0.93, 0]).sub(pinnedPoint(trunk.pin ?? 'hips', frames));
  for (const frame of Object.values(frames)) frame.origin.add(shift);
  return frames;
}

export function frameOfSpace(space: Space, trunk: TrunkFrames, root: Vector3): Frame {
  if (space === 'world') return new Frame();
  return space === 'root' ? new Frame(root) : trunk[space];
}
