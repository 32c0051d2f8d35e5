import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BlockSuggestion, Exercise, FittedBlock, SuggestionReason, UnitSystem } from '#domain';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useProfile } from '@/hooks/useProfile';
import { t } from '@/i18n';
import { Poster } from '../Poster';
import { showReason, showSets } from '../../player/setWording';
import { openExercise } from '../links';
import { showDose, showSeconds } from '../wording';

interface Props {
  exercise: Exercise;
  block: FittedBlock;
  suggestion: BlockSuggestion | undefined;
  /** What the screen says once for most rows. */
  generalReason: SuggestionReason | undefined;
  /** Its circuit shows the rounds. */
  inCircuit: boolean;
  swappedForToday: boolean;
  /** The member swapped to an easier move, and is now past the top of its range. */
  swapOutgrown: boolean;
  onSwap: () => void;
  onUndoSwap: () => void;
}

function showWhy(
  { reason, lastTime }: BlockSuggestion,
  generalReason: SuggestionReason | undefined,
  units: UnitSystem,
): string {
  // For `addReps`, the aim already says "a little more".
  const why = reason !== 'addReps' && reason !== generalReason && showReason(reason);
  const toBeat =
    reason !== 'asWritten' &&
    lastTime &&
    !lastTime.lighter &&
    t('player.lastTime', { sets: showSets(lastTime.sets, units) });
  return [why, toBeat].filter(Boolean).join('\n');
}

function Suggestion({
  suggestion,
  generalReason,
}: { suggestion: BlockSuggestion } & Pick<Props, 'generalReason'>): ReactElement {
  const { units } = useProfile();
  const { sets, lastTime } = suggestion;
  const counted = sets.filter(({ reps }) => reps > 0);
  const isPersonal = counted.length > 0 && (lastTime !== null || counted[0]?.weightKg !== null);
  const isLevel = counted.every(({ reps }) => reps === counted[0]?.reps);
  const why = showWhy(suggestion, generalReason, units);
  return (
    <>
      {isPersonal && (
        <Text variant="smallStrong" tone="done">
          {t('train.workout.aim', {
            sets: showSets(isLevel ? counted.slice(0, 1) : counted, units),
          })}
        </Text>
      )}
      {why !== '' && (
        <Text variant="small" tone="soft">
          {why}
        </Text>
      )}
    </>
  );
}

export function BlockRow({
  exercise,
  block,
  suggestion,
  generalReason,
  inCircuit,
  swappedForToday,
  swapOutgrown,
  onSwap,
  onUndoSwap,
}: Props): ReactElement {
  const { name } = exercise;
  const isMain = block.kind === 'main';
  const isSwapped = block.change === 'swap';
  const swapNote = t(swappedForToday ? 'train.swap.forToday' : 'train.swap.forGood');
  return (
    <Row gap={0}>
      <ListRow
        title={name}
        overline={isSwapped ? swapNote : undefined}
        leading={<Poster size={isMain ? 68 : 48} exercise={exercise} />}
        trailing={null}
        onPress={() => openExercise(exercise)}
        style={styles.exercise}
      >
        <Row wrap gap={space.tight} style={styles.tags}>
          <Tag label={showDose(inCircuit ? { ...block, sets: 1 } : block)} />
          {isMain && block.restSec > 0 && (
            <Tag
              tone="soft"
              label={t('train.workout.rest', { time: showSeconds(block.restSec) })}
            />
          )}
        </Row>
        {suggestion && <Suggestion {...{ suggestion, generalReason }} />}
        {swapOutgrown && (
          <Text variant="small" tone="action">
            {t('train.swap.outgrown')}
          </Text>
        )}
      </ListRow>
      <Column gap={0}>
        <IconButton
          glyph={ArrowLeftRight}
          tone="faint"
          label={t('train.swap.title', { name })}
          onPress={onSwap}
        />
        {isSwapped && (
          <IconButton
            glyph={Undo2}
            tone="action"
            label={t('train.swap.undo', { name })}
            onPress={onUndoSwap}
          />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ exercise: { flex: 1 }, tags: { marginVertical: 2 } });
