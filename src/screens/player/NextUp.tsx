import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PlayerView } from '#domain';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { palette, radii, space } from '@/constants/theme';
import { useExerciseLibrary } from '@/hooks/useTraining';

export function NextUp({ current, next }: Pick<PlayerView, 'current' | 'next'>): ReactElement {
  const { t } = useTranslation();
  const { byId } = useExerciseLibrary();
  const isSameExercise = next?.blockIndex === current.blockIndex;
  return (
    <Row gap={10} style={styles.row}>
      {next && (
        <Text variant="label" tone="soft">
          {t('player.next')}
        </Text>
      )}
      <Text variant="section" numberOfLines={1} style={styles.name}>
        {!next && t('player.lastOne')}
        {next && isSameExercise && t('player.setOf', { set: next.set, sets: next.block.sets })}
        {next && !isSameExercise && byId.get(next.block.exerciseId)?.name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 6,
    paddingHorizontal: space.gap,
    borderRadius: radii.control,
    backgroundColor: palette.card,
  },
  name: { flex: 1 },
});
