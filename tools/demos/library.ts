import { readdirSync } from 'node:fs';
import path from 'node:path';
import { loadExercises } from '#content/exercises';
import { type Demo, demoOf, type Motions, type Subject } from './motion';
import { samplesOf } from './rig/animation';
import { landmarksOf } from './rig/landmarks';
import { digest, TOOL_DIR } from './sources';

const MOTIONS_DIR = path.join(TOOL_DIR, 'motions');

export interface Entry {
  id: string;
  pattern: string;
  /** Its file under motions/. */
  file: string;
  /** Throws if the motion cannot be solved. */
  demo(): Demo;
}

export interface Library {
  entries: Entry[];
  /** Exercises with no motion. */
  missing: Subject[];
  /** Files that did not load, unknown ids and ids given twice. */
  faults: string[];
}

export const reasonOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** Loads each motion file by itself, so that a broken one costs only its own motions. */
export async function loadLibrary(): Promise<Library> {
  const exercises = new Map(loadExercises().map((exercise) => [exercise.id, exercise]));
  const entries = new Map<string, Entry>();
  const faults: string[] = [];
  const files = readdirSync(MOTIONS_DIR, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.ts'),
  );

  for (const file of files.sort()) {
    try {
      const { motions = {} } = (await import(path.join(MOTIONS_DIR, file))) as {
        motions?: Motions;
      };
      for (const [id, motion] of Object.entries(motions)) {
        const [exercise, twin] = [exercises.get(id), entries.get(id)];
        if (!exercise) faults.push(`${file}: no exercise has the id ${id}`);
        else if (twin) faults.push(`${file}: ${id} is also in ${twin.file}`);
        else
          entries.set(id, {
            id,
            pattern: exercise.pattern,
            file,
            demo: () => demoOf(exercise, motion),
          });
      }
    } catch (error) {
      faults.push(`${file} did not load: ${reasonOf(error)}`);
    }
  }
  const missing = [...exercises.values()].filter(({ id }) => !entries.has(id));
  return { entries: [...entries.values()], missing, faults };
}

/** The same for two demos only if body and props move alike, to the millimetre. */
export function movementDigest({ animation, props }: Demo): string {
  const numbers = samplesOf(animation, 24).flatMap((skeleton) => [
    ...landmarksOf(skeleton).flatMap(({ centre }) => centre.toArray()),
    ...[skeleton.head, ...skeleton.arms.map((arm) => arm.end)].flatMap((frame) =>
      frame.point([0.1, 0, 0.1]).toArray(),
    ),
    ...props
      .flatMap((prop) => prop.solids(skeleton))
      .flatMap(({ frame, size }) => [...frame.point(size).toArray(), ...size]),
  ]);
  return digest([animation.seconds, ...numbers].map((value) => Math.round(value * 1000)).join());
}
