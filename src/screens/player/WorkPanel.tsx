import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  MAX_REPS,
  nextLoadDown,
  nextLoadUp,
  type PlayerView,
  type Rack,
  type SetInView,
  type SetTarget,
} from '#domain';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useProfile } from '@/hooks/useProfile';
import { showWeight } from '@/i18n/format';
import { sendToPlayer } from '@/stores/workoutRunner';
import { BigFigure } from './BigFigure';
import { FigureStepper } from './FigureStepper';
import { showClock, showLoading } from './setWording';

function editing(values: Partial<SetTarget>): () => void {
  return () => sendToPlayer({ type: 'editSet', ...values });
}

interface FigureProps {
  current: SetInView;
  onType: () => void;
}

function RepCount({ current, onType }: FigureProps): ReactElement {
  const { t } = useTranslation();
  const { reps } = current.target;
  const { reps: bottom, repsMax: top } = current.block;
  const unit = t('player.repsUnit', { count: reps });
  const words = current.block.perSide ? t('player.eachSide', { amount: unit }) : unit;
  return (
    <FigureStepper
      what={t('player.log.reps').toLowerCase()}
      figure={`${reps} ${words}`}
      onDown={reps > 0 ? editing({ reps: reps - 1 }) : null}
      onUp={reps < MAX_REPS ? editing({ reps: reps + 1 }) : null}
      onType={onType}
    >
      <BigFigure size={72}>{reps}</BigFigure>
      <Column gap={0} style={styles.unit}>
        <Text variant="section">{words}</Text>
        {top !== null && top !== bottom && (
          <Text variant="small" tone="soft">
            {t('player.range', { bottom, top })}
          </Text>
        )}
      </Column>
    </FigureStepper>
  );
}

function Weight({ current, onType }: FigureProps): ReactElement | null {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { weightKg } = current.target;
  if (!current.suggestion.rack && !weightKg) return null;
  // Weight added to a bodyweight move goes up in a cable stack's even steps.
  const rack: Rack = { kind: current.suggestion.rack?.kind ?? 'cable', units };
  const kg = weightKg ?? 0;
  const [down, up] = [nextLoadDown(kg, rack), nextLoadUp(kg, rack)];
  const figure = weightKg === null ? t('player.addWeight') : showWeight(weightKg, units);
  return (
    <FigureStepper
      what={t('player.log.weight').toLowerCase()}
      figure={figure}
      caption={showLoading(weightKg, current.suggestion.rack && rack)}
      onDown={down === kg ? null : editing({ weightKg: down })}
      onUp={up === kg ? null : editing({ weightKg: up })}
      onType={onType}
    >
      <BigFigure size={weightKg === null ? 22 : 36} tone={weightKg === null ? 'warning' : 'text'}>
        {figure}
      </BigFigure>
    </FigureStepper>
  );
}

/** The clock of a timed set or the count of a counted one, and its weight. */
export function WorkPanel({
  view,
  onType,
}: {
  view: PlayerView;
  onType: (figure: 'reps' | 'weight') => void;
}): ReactElement {
  const { t } = useTranslation();
  const { current, remainingSec, step, status } = view;
  const caption =
    status === 'paused' ? t('player.paused') : step.side && t(`player.sides.${step.side}`);
  return (
    <Column gap={0}>
      {remainingSec === null ? (
        <RepCount current={current} onType={() => onType('reps')} />
      ) : (
        <>
          <BigFigure role="timer" size={96} tone={status === 'paused' ? 'soft' : 'action'}>
            {showClock(remainingSec)}
          </BigFigure>
          {!!caption && (
            <Text variant="section" centred aria-live="polite" style={styles.caption}>
              {caption}
            </Text>
          )}
        </>
      )}
      <Weight current={current} onType={() => onType('weight')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  unit: { flexShrink: 1 },
  caption: { marginTop: -space.small },
});
