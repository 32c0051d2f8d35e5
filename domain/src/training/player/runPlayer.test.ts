import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fitWorkout, swapFittedBlock } from '../fit/fitWorkout';
import { buildTrainingHistory } from '../progression/history';
import { suggestSets, suggestWorkout } from '../progression/suggestSets';
import { sessionLogSchema } from '../records';
import { AT_GYM, LIBRARY, aWorkout, required, type BlockFields } from '../testing/fixtures';
import { draftLogOf } from './draftLog';
import { restorePlayer, startPlayer, type PlayerState } from './playerState';
import { playerView, type PlayerView } from './playerView';
import { runPlayer, type PlayerAction } from './runPlayer';

const INPUTS = {
  history: buildTrainingHistory([]),
  library: LIBRARY,
  units: 'metric',
  today: '2027-01-04',
} as const;
const LEAD_IN_SEC = 10;

class Player {
  now = Date.parse('2027-01-04T10:00Z');
  state: PlayerState;
  heard: string[] = [];

  constructor(...blocks: BlockFields[]) {
    const workout = fitWorkout(aWorkout(...blocks), { setup: AT_GYM, library: LIBRARY });
    const suggestions = suggestWorkout(workout, INPUTS);
    this.state = startPlayer({ workout, suggestions, planDay: null }, this.now);
  }

  send(action: PlayerAction): this {
    const { state, cues } = runPlayer(this.state, action, this.now);
    this.state = state;
    this.heard.push(...cues.map((cue) => (cue.name === 'exercise' ? cue.exerciseId : cue.name)));
    return this;
  }

  /** With the screen on, ticking four times a second. */
  watch(seconds: number): this {
    for (let tick = 0; tick < seconds * 4; tick++) this.sleep(0.25);
    return this;
  }

  sleep(seconds: number): this {
    this.now += seconds * 1000;
    return this.send({ type: 'tick' });
  }

  forgetCues(): this {
    this.heard = [];
    return this;
  }

  swapTo(exerciseId: string): this {
    const { blockIndex, block: old } = this.view.current;
    const block = swapFittedBlock(old, required(LIBRARY.byId.get(exerciseId)), LIBRARY);
    const suggestion = suggestSets(block, { ...INPUTS, lighter: false });
    return this.send({ type: 'swap', blockIndex, block, suggestion });
  }

  get view(): PlayerView {
    return required(playerView(this.state, this.now));
  }

  get logged(): string[] {
    return draftLogOf(this.state, 'UTC').entries.map(
      ({ exerciseId, set, reps, workSec, weightKg }) =>
        `${exerciseId} ${set}: ${workSec ?? reps} ${weightKg ?? ''}`.trim(),
    );
  }
}

const intervals = (): Player =>
  new Player({ exerciseId: 'march', workSec: 40, restSec: 20 }).watch(LEAD_IN_SEC);
const lifts = (): Player =>
  new Player(
    { exerciseId: 'back-squat' },
    { exerciseId: 'goblet-squat' },
    { exerciseId: 'push-up' },
  ).send({ type: 'skip' });

describe('the clock', () => {
  it('gives every cue once and in order, through a circuit with two sides', () => {
    const circuit = { sets: 1, circuit: 1, workSec: 20, restSec: 20 };
    const player = new Player(
      { exerciseId: 'march', ...circuit },
      { exerciseId: 'side-plank', ...circuit },
    );
    expect(player.watch(120).heard.join(' ')).toBe(
      'march three two one start halfway three two one rest next-up side-plank three two one ' +
        'start halfway three two one switch-sides start halfway three two one finish',
    );
    expect(player.logged).toEqual(['march 1: 20', 'side-plank 1: 20']);
    expect(draftLogOf(player.state, 'UTC').durationSec).toBe(95);
  });

  it('takes turns in a circuit', () => {
    const { steps } = new Player(
      { exerciseId: 'squat', circuit: 1 },
      { exerciseId: 'push-up', circuit: 1, sets: 2 },
    ).state;
    expect(steps.filter(({ kind }) => kind === 'work').map(({ blockIndex }) => blockIndex)).toEqual(
      [0, 1, 0, 1, 0],
    );
  });

  it('is in the rest with 10 s left, and silent, when locked at 10 s and unlocked at 50 s', () => {
    const player = intervals().watch(10).forgetCues().sleep(40);
    expect(player.view).toMatchObject({ step: { kind: 'rest' }, remainingSec: 10, setsDone: 1 });
    expect(player.heard).toEqual([]);
  });

  it('says nothing more once finished 20 s into a rest', () => {
    const player = lifts().send({ type: 'completeSet' }).watch(20).forgetCues();
    expect(player.send({ type: 'finish' }).watch(120).heard).toEqual([]);
    expect([player.view.status, player.logged]).toEqual(['finished', ['back-squat 1: 8']]);
  });

  it('stands still while paused', () => {
    const player = intervals().watch(5).send({ type: 'pause' }).sleep(600).send({ type: 'resume' });
    expect(player.view).toMatchObject({ remainingSec: 35, elapsedSec: 15 });
  });

  it('adds and takes 15 s of rest, counting down again after adding', () => {
    const player = intervals().watch(58).send({ type: 'adjust', seconds: 15 }).forgetCues();
    expect(player.view.remainingSec).toBe(17);
    expect(player.watch(14).heard).toEqual(['three']);
    expect(player.send({ type: 'adjust', seconds: -15 }).view).toMatchObject({
      step: { set: 2 },
      remainingSec: 40,
    });
  });

  it('keeps running when the phone’s clock is set back', () => {
    expect(intervals().watch(20).sleep(-3600).watch(5).view.remainingSec).toBe(15);
  });

  it('returns the same state from an idle tick', () => {
    const player = intervals().watch(1);
    const { state } = player;
    expect(player.watch(5).state).toBe(state);
  });
});

describe('sets', () => {
  it('resumes at set 5 of 9 after a kill, with the entered weights', () => {
    const player = lifts();
    for (const weightKg of [60, undefined, 62.5, 20]) {
      player.send({ type: 'completeSet', weightKg }).send({ type: 'skip' });
    }
    player.state = restorePlayer(JSON.parse(JSON.stringify(player.state)) as PlayerState);
    expect(player.sleep(86_400).view).toMatchObject({
      status: 'paused',
      setsDone: 4,
      setsInAll: 9,
      current: { block: { exerciseId: 'goblet-squat' }, set: 2, target: { weightKg: 20 } },
    });
    expect(player.logged).toEqual([
      'back-squat 1: 8 60',
      'back-squat 2: 8 60',
      'back-squat 3: 8 62.5',
      'goblet-squat 1: 8 20',
    ]);
  });

  it('logs one set for a double tap', () => {
    expect(lifts().send({ type: 'completeSet' }).send({ type: 'completeSet' }).view.setsDone).toBe(
      1,
    );
  });

  it('logs nothing for a skipped set or exercise', () => {
    const player = lifts()
      .send({ type: 'skip' })
      .send({ type: 'completeSet' })
      .send({ type: 'skipExercise' });
    expect(player.view.current).toMatchObject({ blockIndex: 1, set: 1 });
    expect(player.logged).toEqual(['back-squat 1: 8']);
  });

  it('goes back to redo a set with what was entered', () => {
    const player = lifts()
      .send({ type: 'completeSet', reps: 5, weightKg: 50 })
      .send({ type: 'back' });
    expect(player.view).toMatchObject({
      setsDone: 0,
      current: { set: 1, target: { reps: 5, weightKg: 50 } },
    });
  });

  it('keeps done sets under the old exercise after a swap, and the rest running', () => {
    const player = lifts().send({ type: 'completeSet', weightKg: 60 }).watch(10).swapTo('squat');
    expect(player.view.remainingSec).toBe(50);
    expect(player.watch(50).send({ type: 'completeSet' }).logged).toEqual([
      'back-squat 1: 8 60',
      'squat 1: 8',
    ]);
  });

  it('logs the time held when a timed set is ended early', () => {
    expect(intervals().watch(25).send({ type: 'completeSet' }).logged).toEqual(['march 1: 25']);
  });
});

it('ends with a valid log whatever the member taps', () => {
  const tap = fc.oneof(
    fc.constantFrom<PlayerAction>(
      ...(['completeSet', 'skip', 'skipExercise', 'back', 'pause', 'resume'] as const).map(
        (type) => ({ type }),
      ),
      { type: 'adjust', seconds: 15 },
      { type: 'adjust', seconds: -15 },
    ),
    fc.constantFrom('squat', 'plank', 'side-plank'),
  );
  const staysValid = fc.property(
    fc.array(fc.tuple(fc.nat(40), tap), { maxLength: 40, size: 'max' }),
    (taps) => {
      const player = new Player(
        { exerciseId: 'back-squat', circuit: 1, restSec: 0 },
        { exerciseId: 'side-plank', circuit: 1, workSec: 20 },
        { exerciseId: 'push-up' },
      );
      for (const [seconds, action] of taps) {
        player.sleep(seconds);
        if (typeof action === 'string') player.swapTo(action);
        else player.send(action);
        expect(player.view.remainingSec ?? 0).toBeGreaterThanOrEqual(0);
        expect(player.view.workoutProgress).toBeLessThanOrEqual(1);
      }
      sessionLogSchema.parse({
        ...draftLogOf(player.send({ type: 'finish' }).state, 'UTC'),
        rpe: 7,
      });
    },
  );
  fc.assert(staysValid, { seed: 1, numRuns: 200 });
});
