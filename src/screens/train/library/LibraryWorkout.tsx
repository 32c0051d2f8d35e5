import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Listed, Workout } from '#domain';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useExerciseLibrary } from '@/hooks/useTraining';
import { t } from '@/i18n';
import { Poster } from '../Poster';
import { openUnlessLocked } from '../../paywall/links';
import { LockedTag } from '../ExerciseRow';
import { showEquipment } from '../wording';

interface Props {
  workout: Listed<Workout>;
  minutes: number;
}

export function LibraryWorkout({ workout, minutes }: Props): ReactElement {
  const library = useExerciseLibrary();
  const lead = workout.blocks.find(({ kind }) => kind === 'main') ?? workout.blocks[0];
  const cover = library.byId.get(workout.coverExerciseId ?? lead?.exerciseId ?? '');
  return (
    <Card
      style={styles.card}
      onPress={() => openUnlessLocked(`/workouts/${workout.id}`, workout.locked)}
    >
      <Poster size={96} exercise={cover} />
      <Column grow gap={3}>
        <Text variant="label" tone="soft">
          {t(`words.workoutType.${workout.type}`)} · {t(`words.location.${workout.location}`)}
        </Text>
        <Text variant="button">{workout.title}</Text>
        <Text variant="small" tone="soft" numberOfLines={1}>
          {showEquipment(workout.equipment)}
        </Text>
        <Row wrap gap={6} style={styles.tags}>
          <Tag glyph={Clock} label={t('units.minutes', { count: minutes })} />
          {workout.locked && <LockedTag />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.small },
  tags: { marginTop: 2 },
});
