import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rampUpTo, type SetInView, type UnitSystem } from '#domain';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { showReason, showSets } from './setWording';

interface Props {
  current: SetInView;
  /** The exercise's own coaching line, for a set that needs no reason. */
  cue: string;
  units: UnitSystem;
}

export function CoachNotes({ current, cue, units }: Props): ReactElement {
  const { t } = useTranslation();
  const { set, target, suggestion } = current;
  const { lastTime, reason, rack } = suggestion;
  const rampUp = set === 1 ? rampUpTo(target.weightKg, rack) : [];
  // Once the member is under way with a weight, how to lift it matters more than why.
  const isUnderWay = set > 1 && target.weightKg !== null && cue !== '';
  return (
    <Column gap={0}>
      <Text variant="small">{isUnderWay ? cue : (showReason(reason) ?? cue)}</Text>
      {rampUp.length > 0 && (
        <Text variant="small" tone="soft">
          {t('player.rampUp', { sets: showSets(rampUp, units) })}
        </Text>
      )}
      {lastTime && (
        <Text variant="small" tone="soft" numberOfLines={2}>
          {t('player.lastTime', { sets: showSets(lastTime.sets, units) })}
        </Text>
      )}
    </Column>
  );
}
