import type { Demo } from '../motion';
import { landmarksOf, poseDistance } from '../rig/landmarks';
import { looped } from '../rig/spline';
import { formRulesFor } from './form';
import { GEOMETRY_RULES } from './geometry';
import type { Instant, Rule, Sample } from './rule';

const SAMPLES_A_SECOND = 24;
const LONGEST_LOOP = 10;

function instantsOf(demo: Demo): Instant[] {
  const count = Math.ceil(demo.animation.seconds * SAMPLES_A_SECOND);
  const samples = Array.from({ length: count }, (_, index): Sample => {
    const time = (index / count) * demo.animation.seconds;
    const skeleton = demo.animation.at(time);
    const solids = demo.props.flatMap((prop) => prop.solids(skeleton));
    return { time, skeleton, landmarks: landmarksOf(skeleton), solids };
  });
  return samples.map((sample, index) => ({
    ...sample,
    demo,
    before: looped(samples, index - 1),
    after: looped(samples, index + 1),
  }));
}

function breachOf(rule: Rule, instants: Instant[]): string[] {
  let worst: { part: string; amount: number; time: number } | undefined;
  for (const instant of instants) {
    for (const [part, amount] of rule.measure(instant)) {
      if (amount > (worst?.amount ?? rule.limit)) worst = { part, amount, time: instant.time };
    }
  }
  if (!worst) return [];
  const { part, amount, time } = worst;
  const key = looped(instants, 0).demo.animation.keyTimes.findIndex(
    (keyTime) => time <= keyTime + 0.03,
  );
  return [
    `${rule.name}: ${part} ${rule.message.replace('#', amount.toFixed(1))} (${time.toFixed(2)} s, reaching key ${key})`,
  ];
}

function equipmentProblems({ exercise, props }: Demo): string[] {
  const shown = props.flatMap((prop) => prop.equipment ?? []);
  const missing = exercise.equipment.filter((kind) => !shown.includes(kind));
  const extra = shown.filter((kind) => !exercise.equipment.includes(kind));
  return [
    ...missing.map((kind) => `equipment: ${kind} is needed but not shown`),
    ...extra.map((kind) => `equipment: ${kind} is shown but the exercise does not list it`),
  ];
}

function loopProblems({ animation }: Demo, instants: Instant[]): string[] {
  const start = animation.at(0);
  if (
    instants.some(({ landmarks }) => landmarks.some(({ centre }) => Number.isNaN(centre.length())))
  ) {
    return ['loop: a pose holds a value that is not a number'];
  }
  if (animation.seconds > LONGEST_LOOP) return [`loop: longer than ${LONGEST_LOOP} s`];
  return instants.some(({ skeleton }) => poseDistance(start, skeleton) > 0.005)
    ? []
    : ['loop: nothing moves'];
}

/** What is wrong with a demo, one line a rule, each starting with the rule's name. */
export function problemsOf(demo: Demo): string[] {
  const instants = instantsOf(demo);
  const rules = [...GEOMETRY_RULES, ...formRulesFor(demo)].filter(
    ({ name }) => !demo.motion.allow?.includes(name),
  );
  return [
    ...equipmentProblems(demo),
    ...loopProblems(demo, instants),
    ...rules.flatMap((rule) => breachOf(rule, instants)),
  ];
}
