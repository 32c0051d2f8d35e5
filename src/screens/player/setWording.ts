import {
  barLoading,
  type LogEntry,
  type Rack,
  type SetInView,
  type SuggestionReason,
  type UnitSystem,
  weightToKg,
} from '#domain';
import { t } from '@/i18n';
import { showNumber, showWeight } from '@/i18n/format';

type SetFigures = Pick<LogEntry, 'reps' | 'weightKg' | 'workSec'>;

/** The coach's line for a suggestion; null where it needs none. */
export function showReason(reason: SuggestionReason): string | null {
  return reason === 'asWritten' ? null : t(`player.reasons.${reason}`);
}

/** "12 reps", "40 s", "20 kg × 12" or "16 kg × 40 s". */
export function showSet(set: SetFigures, units: UnitSystem): string {
  return showSets([set], units);
}

function showAtOneWeight(sets: readonly SetFigures[], units: UnitSystem): string {
  const last = sets.at(-1);
  if (!last) return '';
  const figureOf = (set: SetFigures): number => set.workSec ?? set.reps;
  const count = figureOf(last);
  const counted = last.weightKg ? String(count) : t('player.reps', { count });
  const ending = last.workSec === undefined ? counted : t('units.seconds', { count });
  const amount = [...sets.slice(0, -1).map(figureOf), ending].join(', ');
  if (!last.weightKg) return amount;
  return t('player.weighted', { weight: showWeight(last.weightKg, units), amount });
}

/** "20 kg × 12, 11 · 18 kg × 10": a weight is named once for each run of sets. */
export function showSets(sets: readonly SetFigures[], units: UnitSystem): string {
  const runs: SetFigures[][] = [];
  for (const set of sets) {
    const run = runs.at(-1);
    if (run?.[0]?.weightKg === set.weightKg) run.push(set);
    else runs.push([set]);
  }
  return runs.map((run) => showAtOneWeight(run, units)).join(' · ');
}

/** What a set asks for, such as "20 kg × 12" or "30 s each side". */
export function showTarget({ block, target }: SetInView, units: UnitSystem): string {
  const amount = showSet({ ...target, workSec: block.workSec ?? undefined }, units);
  return block.perSide ? t('player.eachSide', { amount }) : amount;
}

/** How to make up a weight, such as "45 lb bar + 45, 25 a side"; null where it is plain. */
export function showLoading(weightKg: number | null, rack: Rack | null): string | null {
  if (rack?.kind === 'dumbbells') return t('player.perDumbbell');
  if (!rack) return weightKg ? t('player.addedWeight') : null;
  const loading = barLoading(weightKg, rack);
  if (!loading) return null;
  if (loading.plates.length === 0) return t('player.emptyBar');
  return t('player.plates', {
    bar: showWeight(weightToKg(loading.bar, rack.units), rack.units),
    plates: loading.plates.map(showNumber).join(', '),
  });
}

/** "0:40", "12:05" or "1:02:05". */
export function showClock(seconds: number): string {
  const twoDigits = (value: number): string => String(Math.floor(value) % 60).padStart(2, '0');
  const hours = Math.floor(seconds / 3600);
  const start = hours > 0 ? `${hours}:${twoDigits(seconds / 60)}` : Math.floor(seconds / 60);
  return `${start}:${twoDigits(seconds)}`;
}
