import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SetInView, UnitSystem } from '#domain';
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
  const { lastTime, reason, rampUp } = current.suggestion;
  return (
    <Column gap={0}>
      <Text variant="small">{showReason(reason) ?? cue}</Text>
      {current.set === 1 && rampUp.length > 0 && (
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
