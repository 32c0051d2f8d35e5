import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { WorkoutBlock } from '#domain';
import { Row } from '@/components/Layout';
import { useExerciseLibrary } from '@/hooks/useTraining';
import { Poster } from './Poster';

interface Props {
  blocks: readonly Pick<WorkoutBlock, 'kind' | 'exerciseId'>[];
  count: 3 | 4;
}

/** The first main exercises side by side. The warm-up and cool-down fill any room that is left. */
export function PosterStrip({ blocks, count }: Props): ReactElement {
  const library = useExerciseLibrary();
  const mainFirst = [...blocks.filter(({ kind }) => kind === 'main'), ...blocks];
  const ids = [...new Set(mainFirst.map(({ exerciseId }) => exerciseId))];
  return (
    <Row aria-hidden gap={6}>
      {ids.slice(0, count).map((id) => (
        <Poster
          key={id}
          exercise={library.byId.get(id)}
          style={[styles.poster, { maxWidth: `${100 / count}%` }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ poster: { flex: 1, aspectRatio: 1 } });
