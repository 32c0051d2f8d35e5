import type { Exercise } from '#domain';
import { everydayWords } from '@/i18n/en/exerciseSearch';
import { words } from '@/i18n/en/vocabulary';

const OTHER_NAMES = Object.entries(everydayWords.name);

/** Straight from the strings, since thousands of look-ups through i18next would stall the first key. */
export function exerciseTexts({ name, pattern, muscles, equipment }: Exercise): string[] {
  return [
    name,
    ...OTHER_NAMES.filter(([part]) => name.includes(part)).map(([, other]) => other),
    everydayWords.pattern[pattern] ?? '',
    ...muscles.flatMap((muscle) => [words.muscle[muscle], everydayWords.muscle[muscle] ?? '']),
    ...equipment.map((kind) => words.equipment[kind]),
    equipment.length === 0 ? everydayWords.noEquipment : '',
  ];
}
