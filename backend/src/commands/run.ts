import path from 'node:path';
import { parseArgs } from 'node:util';
import { readConfig, reasonOf, SetupError, type Config } from '../config';
import { backUp } from './backup';
import type { Print } from './report';
import { restore } from './restore';
import { serve } from './serve';
import { addStaff, listStaff, removeStaff } from './staff';

interface Invocation {
  config: Config;
  operand: string;
  replace: boolean;
  print: Print;
}

interface Command {
  name: string;
  operand?: string;
  takesReplace?: true;
  summary: string;
  run(invocation: Invocation): Promise<void>;
}

const COMMANDS: Command[] = [
  {
    name: 'serve',
    summary: 'Serve the app. This is the default.',
    run: ({ config, print }) => serve(config, print),
  },
  {
    name: 'staff add',
    operand: '<email>',
    summary: 'Make an address staff.',
    run: ({ config, operand, print }) => addStaff(config, operand, print),
  },
  {
    name: 'staff remove',
    operand: '<email>',
    summary: 'Make it an ordinary member again.',
    run: ({ config, operand, print }) => removeStaff(config, operand, print),
  },
  {
    name: 'staff list',
    summary: 'List the staff.',
    run: ({ config, print }) => listStaff(config, print),
  },
  {
    name: 'backup',
    operand: '<folder>',
    summary: 'Copy the database and uploads to a new folder. Servers may be running.',
    run: ({ config, operand, print }) => backUp(config, path.resolve(operand), print),
  },
  {
    name: 'restore',
    operand: '<folder>',
    takesReplace: true,
    summary: 'Put a backup in place. Stop the servers first.',
    run: ({ config, operand, ...options }) => restore(path.resolve(operand), config, options),
  },
  {
    name: 'move',
    takesReplace: true,
    summary: 'Copy DATA_DIR to DATABASE_URL and S3_URL. Stop the server first.',
    run: ({ config, ...options }) => restore(config.dataDir, config, options),
  },
];

function usageOf({ name, operand, takesReplace }: Command): string {
  return [name, operand, takesReplace && '[--replace]'].filter(Boolean).join(' ');
}

const HELP = [
  'Usage: home-workout-meal-plan [command]\n',
  ...COMMANDS.map((command) => `  ${usageOf(command).padEnd(30)}${command.summary}`),
  '\n--replace overwrites a database that already has accounts.',
  'Settings come from the environment: APP_MODE, PORT, DATA_DIR, DATABASE_URL and the others in',
  'docs/hosting.md.',
].join('\n');

function readArguments(args: string[]): { words: string[]; help?: boolean; replace?: boolean } {
  const options = { help: { type: 'boolean', short: 'h' }, replace: { type: 'boolean' } } as const;
  try {
    const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
    return { ...values, words: positionals.length > 0 ? positionals : ['serve'] };
  } catch (error) {
    throw new SetupError(`${reasonOf(error).split('. ')[0]}.\n\n${HELP}`);
  }
}

/** Throws a `SetupError` for whatever the operator can mend. */
export async function runCommand(
  args: string[],
  environment: Record<string, string | undefined>,
  print: Print,
): Promise<void> {
  const { words, help, replace = false } = readArguments(args);
  if (help) return print(HELP);
  const command = COMMANDS.find(({ name }) =>
    name.split(' ').every((word, index) => words[index] === word),
  );
  if (!command) throw new SetupError(`"${words.join(' ')}" is not a command.\n\n${HELP}`);
  const [operand = '', ...extra] = words.slice(command.name.split(' ').length);
  const fits = Boolean(operand) === Boolean(command.operand) && extra.length === 0;
  if (!fits || (replace && !command.takesReplace)) {
    throw new SetupError(`Usage: home-workout-meal-plan ${usageOf(command)}`);
  }
  const config = readConfig(environment, { needsMail: command.name === 'serve' });
  await command.run({ config, operand, replace, print });
}
