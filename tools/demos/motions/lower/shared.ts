import * as kit from '../../kit';
import { locate } from '../../props/solids';

export const squatStance = kit.stand(0.21, 18);

/** Weights hanging beside the legs, whatever the trunk does. */
export const atSides: kit.Arm = { ...kit.armsHanging, spread: 10 };

/** Dumbbells resting on the shoulders with the elbows lifted. */
export const onShoulders: kit.Arm = {
  in: 'chest',
  at: [0.185, 0.11, 0.12],
  thumb: 'back',
  pole: [0.1, -0.6, 1],
};

/** For `bellByHorns`. */
export const onHorns: kit.Arm = {
  in: 'chest',
  at: [0.085, -0.01, 0.24],
  palm: 'in',
  pole: [0.3, -1, 0],
  curl: 1,
};
export const bellByHorns = kit.kettlebell('both', 'down', kit.beside('hands', [0, 0.045, 0]));

/** A band's ends held in front of the shoulders. */
export const bandAtShoulders: kit.Arm = { ...kit.rack, at: [0.25, 0.02, 0.17] };

/** Where a band from the foot to the hand crosses knee height, kept outside that knee. */
export function pastKnee(side: 'L' | 'R'): kit.Point {
  const sign = side === 'L' ? 1 : -1;
  return (skeleton) => {
    const foot = locate(`foot${side}`, skeleton);
    const knee = locate(`knee${side}`, skeleton);
    const hand = locate(`hand${side}`, skeleton);
    const point = foot.lerp(hand, knee.y / hand.y);
    return point.setX(sign * Math.max(sign * point.x, sign * knee.x + 0.065));
  };
}

/** A chair whose back is held by `onChairBack`. */
export const chairAhead = kit.chair({ z: 0.6 });
export const onChairBack: kit.Arm = { at: [0.15, 0.915, 0.41], thumb: 'in', curl: 0.7 };

const ARM_LENGTH = 0.628;
const TRUNK_LENGTH = 0.48;
const SHOULDER_X = 0.175;

/** The posture with straight arms and overhand grips that hang at this x (the left) and z. */
export function hangingFrom(posture: kit.Pose, [x, z]: [number, number]): kit.Pose {
  const lean = Math.sin(((posture.pitch ?? 0) * Math.PI) / 180);
  const across = x - SHOULDER_X;
  const ahead = z - (posture.at?.[2] ?? 0) - TRUNK_LENGTH * lean;
  const drop = Math.sqrt(ARM_LENGTH ** 2 - across ** 2 - ahead ** 2);
  return kit.pose(posture, {
    arms: { in: 'root', at: [across, -drop, ahead], thumb: 'in', pole: [0.5, 0, -1] },
  });
}

/** A flat back over bent knees, as at the start of a deadlift. */
export const stooped = (hipHeight: number, hipsBack: number, pitch: number): kit.Pose => ({
  at: [0, hipHeight, -hipsBack],
  pitch,
  nod: -pitch * 0.2,
});

/** The trunk of a bridge over `hookLying`, this many degrees above level. */
export const bridged = (degrees: number): kit.Pose =>
  kit.pose(kit.bridgeDown, { pitch: -90 - degrees, nod: degrees * 1.5 - 5 });

/** The right knee held above the hip while lying on the back. */
export const kneeHeld: kit.Pose = { legR: { in: 'world', raise: 178, bend: 88, point: 10 } };
