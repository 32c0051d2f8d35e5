import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BLOCK_KINDS,
  type BlockKind,
  expectedMinutes,
  type FittedBlock,
  groupIntoCircuits,
  suggestWorkout,
} from '#domain';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useProfile, useToday } from '@/hooks/useProfile';
import { useExerciseLibrary, useTrainingHistory } from '@/hooks/useTraining';
import { showReason } from '../../player/setWording';
import { SwapSheet } from '../SwapSheet';
import { BlockRow, GENERAL_REASONS } from './BlockRow';
import { isSwappedForToday, noteSwap, undoSwap } from './swaps';
import type { Session } from './useSession';

function PartHeading({ kind, blocks }: { kind: BlockKind; blocks: FittedBlock[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row spread>
      <Text variant="section" role="heading" aria-level={2}>
        {t(`words.block.${kind}`)}
      </Text>
      <Text variant="smallStrong" tone="soft">
        {t('units.minutes', { count: expectedMinutes(blocks) })}
      </Text>
    </Row>
  );
}

function CircuitHeading({ blocks }: { blocks: FittedBlock[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={6} style={styles.circuit}>
      <Icon glyph={Repeat} tone="action" size={14} />
      <Text variant="label" tone="action">
        {t('train.workout.circuit', { count: Math.max(...blocks.map(({ sets }) => sets)) })}
      </Text>
    </Row>
  );
}

/** A circuit shares one card, and so does a run of exercises that are done one after another. */
function intoCards(blocks: FittedBlock[]): { isCircuit: boolean; blocks: FittedBlock[] }[] {
  const cards: ReturnType<typeof intoCards> = [];
  for (const group of groupIntoCircuits(blocks)) {
    const isCircuit = group.length > 1;
    const last = cards.at(-1);
    if (last && !last.isCircuit && !isCircuit) last.blocks.push(...group);
    else cards.push({ isCircuit, blocks: group });
  }
  return cards;
}

export function BlockList({ session }: { session: Session }): ReactElement {
  const { fitted } = session;
  const { units } = useProfile();
  const library = useExerciseLibrary();
  const history = useTrainingHistory();
  const today = useToday();
  const [swapping, setSwapping] = useState<FittedBlock | null>(null);
  const suggestions = suggestWorkout(fitted, { history, library, units, today });
  const generalReason = GENERAL_REASONS.find((general) =>
    suggestions.some(({ reason }) => reason === general),
  );

  function rowFor(block: FittedBlock, inCircuit: boolean): ReactElement | undefined {
    const index = fitted.blocks.indexOf(block);
    const exercise = library.byId.get(block.exerciseId);
    return (
      exercise && (
        <BlockRow
          key={index}
          {...{ exercise, block, inCircuit }}
          suggestion={suggestions[index]}
          swappedForToday={isSwappedForToday(block, session)}
          onSwap={() => setSwapping(block)}
          onUndoSwap={() => void undoSwap(session, block)}
        />
      )
    );
  }

  const parts = BLOCK_KINDS.map((kind) => ({
    kind,
    blocks: fitted.blocks.filter((block) => block.kind === kind),
  })).filter(({ blocks }) => blocks.length > 0);

  return (
    <>
      {parts.map(({ kind, blocks }) => (
        <Column key={kind} style={styles.part}>
          <PartHeading kind={kind} blocks={blocks} />
          {kind === 'main' && generalReason && (
            <Text variant="small" tone="soft">
              {showReason(generalReason)}
            </Text>
          )}
          {intoCards(blocks).map((card, index) => (
            <Card key={index} edge={card.isCircuit ? 'action' : undefined} style={styles.card}>
              {card.isCircuit && <CircuitHeading blocks={card.blocks} />}
              {card.blocks.map((block) => rowFor(block, card.isCircuit))}
            </Card>
          ))}
        </Column>
      ))}
      {swapping && (
        <SwapSheet
          block={swapping}
          blocks={fitted.blocks}
          location={session.location}
          onSwap={(exercise, scope) => noteSwap(session, swapping, exercise, scope)}
          onClose={() => setSwapping(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  part: { marginTop: space.small },
  card: { gap: 10, padding: 10, paddingRight: 2 },
  circuit: { paddingTop: 2 },
});
