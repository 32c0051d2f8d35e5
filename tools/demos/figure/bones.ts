import { animate, type Skeleton, type SolvedArm } from '../rig/animation';
import { aboutX, aboutY, chain, Frame } from '../rig/space';

/** Where each finger joint lies along the open hand. */
export const KNUCKLES = [0.085, 0.122, 0.147] as const;
const THUMB_ROOT = 0.02;

function fingerBones({ end, curl, side }: SolvedArm): Record<string, Frame> {
  const finger0 = end.child([0, KNUCKLES[0], 0], aboutX(curl * 62));
  const finger1 = finger0.child([0, KNUCKLES[1] - KNUCKLES[0], 0], aboutX(curl * 80));
  const finger2 = finger1.child([0, KNUCKLES[2] - KNUCKLES[1], 0], aboutX(curl * 55));
  const thumb = end.child(
    [-side * 0.02, THUMB_ROOT, 0],
    chain(aboutX(curl * 28), aboutY(side * curl * 70)),
  );
  return { finger0, finger1, finger2, thumb };
}

/** Every frame that skin can follow, by name; those of a limb end in 1 (left) or -1 (right). */
export function bonesOf(skeleton: Skeleton): Map<string, Frame> {
  const { hips, waist, ribs, neck, head } = skeleton;
  const bones = new Map(Object.entries({ hips, waist, ribs, neck, head }));
  const add = (side: number, frames: Record<string, Frame>): void => {
    for (const [name, frame] of Object.entries(frames)) bones.set(`${name}:${side}`, frame);
  };
  for (const arm of skeleton.arms) {
    const girdle = new Frame(arm.upper.origin, ribs.rotation);
    add(arm.side, {
      girdle,
      upperArm: arm.upper,
      forearm: arm.lower,
      hand: arm.end,
      ...fingerBones(arm),
    });
  }
  for (const leg of skeleton.legs) {
    add(leg.side, { thigh: leg.upper, shin: leg.lower, foot: leg.end, toes: leg.toes });
  }
  return bones;
}

/** The pose that the figures are modelled in. The legs are apart so that they mesh separately. */
export const BIND_POSE: Skeleton = animate(
  { arms: { raise: 0, bend: 0, curl: 0 }, legs: { raise: 7, plane: 90, bend: 0 }, at: [0, 1, 0] },
  [[1, {}]],
).at(0);
