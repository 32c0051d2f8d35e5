import { format } from 'node:util';

// Replies from the real server arrive when they will, and not inside `act`.
const EXPECTED = /not wrapped in act|not configured to support act/;

let errors: string[] = [];

console.error = (...parts: unknown[]) => {
  const message = format(...parts);
  if (!EXPECTED.test(message)) errors.push(message);
};

const { warn } = console;
// The toast library still uses React Native's SafeAreaView.
console.warn = (...parts: unknown[]) => {
  if (!format(...parts).startsWith('SafeAreaView has been deprecated')) warn(...parts);
};

afterEach(() => {
  const logged = errors;
  errors = [];
  expect(logged).toEqual([]);
});
