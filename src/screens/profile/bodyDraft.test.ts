import { expect, test } from 'vitest';
import type { UnitSystem } from '#domain';
import { BEGINNER_AT_HOME } from '../../../tools/testing/apiMember';
import { type BodyDraft, readBodyDraft, toBodyDraft } from './bodyDraft';

function read(units: UnitSystem, typed: Partial<BodyDraft>) {
  const profile = { ...BEGINNER_AT_HOME, units };
  const blank = toBodyDraft({ profile, weightKg: null });
  return readBodyDraft({ ...blank, ...typed }, profile, '2027-01-06');
}

test('pounds, feet and inches come back as they were typed', () => {
  const typed = { weight: '181', targetWeight: '170.5', height: '5', heightInches: '11' };
  const { figures } = read('imperial', typed);
  expect(figures?.profile.heightCm).toBeCloseTo(180.34);
  expect(figures && toBodyDraft(figures)).toMatchObject(typed);
});

test('44 lb is refused in pounds, and 45 lb accepted', () => {
  expect(read('imperial', { weight: '44' }).errors).toEqual({ weightKg: 'Enter 45 to 881 lb.' });
  expect(read('imperial', { weight: '45' }).errors).toEqual({});
});

test('a decimal comma reads as a point', () => {
  expect(read('metric', { weight: ' 72,5 ' }).figures?.weightKg).toBe(72.5);
});

test('each wrong field gets its own message', () => {
  expect(read('metric', { weight: 'abc', birthYear: '85', height: '1.8' }).errors).toEqual({
    weightKg: 'Enter a number, such as 72.5 or 1200, with no mark for thousands.',
    birthYear: 'Enter a number from 1917 to 2014.',
    heightCm: 'Enter 100 to 250 cm.',
  });
  expect(read('metric', { height: '180', targetWeight: '55' }).errors.targetWeightKg).toMatch(
    /BMI/,
  );
});
