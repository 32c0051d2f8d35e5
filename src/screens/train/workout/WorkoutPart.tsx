import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type BlockKind, expectedMinutes, type FittedBlock, groupIntoCircuits } from '#domain';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useExerciseLibrary } from '@/hooks/useTraining';
import { Poster } from '../Poster';

interface BlockCard {
  isCircuit: boolean;
  blocks: FittedBlock[];
}

/** A circuit shares one card, and so does a run of exercises that are done one after another. */
function intoCards(blocks: FittedBlock[]): BlockCard[] {
  const cards: BlockCard[] = [];
  for (const group of groupIntoCircuits(blocks)) {
    const isCircuit = group.length > 1;
    const last = cards.at(-1);
    if (last && !last.isCircuit && !isCircuit) last.blocks.push(...group);
    else cards.push({ isCircuit, blocks: group });
  }
  return cards;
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

function Folded({ blocks, onOpen }: { blocks: FittedBlock[]; onOpen: () => void }): ReactElement {
  const library = useExerciseLibrary();
  const exercises = blocks.flatMap(({ exerciseId }) => library.byId.get(exerciseId) ?? []);
  return (
    <Card aria-expanded={false} onPress={onOpen} style={styles.folded}>
      <Poster size={48} exercise={exercises[0]} />
      <Text variant="small" tone="soft" style={styles.names}>
        {exercises.map(({ name }) => name).join(', ')}
      </Text>
      <Icon glyph={ChevronDown} tone="faint" size={18} />
    </Card>
  );
}

interface Props {
  kind: BlockKind;
  blocks: FittedBlock[];
  /** Shows only the names until it is tapped, which keeps the main work in view. */
  startsFolded: boolean;
  advice: string | null;
  renderBlock: (block: FittedBlock, inCircuit: boolean) => ReactNode;
}

/** The warm-up, the main work or the cool-down. */
export function WorkoutPart({
  kind,
  blocks,
  startsFolded,
  advice,
  renderBlock,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [folded, setFolded] = useState(startsFolded);
  return (
    <Column style={styles.part}>
      <Row spread>
        <Text variant="section" role="heading" aria-level={2}>
          {t(`words.block.${kind}`)}
        </Text>
        <Text variant="smallStrong" tone="soft">
          {t('units.minutes', { count: expectedMinutes(blocks) })}
        </Text>
      </Row>
      {advice !== null && (
        <Text variant="small" tone="soft">
          {advice}
        </Text>
      )}
      {folded ? (
        <Folded blocks={blocks} onOpen={() => setFolded(false)} />
      ) : (
        intoCards(blocks).map((card, index) => (
          <Card key={index} edge={card.isCircuit ? 'action' : undefined} style={styles.card}>
            {card.isCircuit && <CircuitHeading blocks={card.blocks} />}
            {card.blocks.map((block) => renderBlock(block, card.isCircuit))}
          </Card>
        ))
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  part: { marginTop: space.tight },
  card: { gap: space.card, padding: 10, paddingRight: 2 },
  circuit: { paddingTop: 2 },
  folded: { flexDirection: 'row', alignItems: 'center', padding: 10, paddingRight: space.card },
  names: { flex: 1 },
});
