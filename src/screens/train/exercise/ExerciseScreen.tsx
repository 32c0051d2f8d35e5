import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Exercise, exerciseSessions } from '#domain';
import { AfterFirstPaint } from '@/components/AfterFirstPaint';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Tag } from '@/components/Tag';
import { useExerciseLibrary, useTrainingHistory } from '@/hooks/useTraining';
import { DemoVideo } from '../../player/DemoVideo';
import { FormTips } from '../../player/FormTips';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { CoachNote } from '../CoachNote';
import { ExerciseRow } from '../ExerciseRow';
import { openExercise } from '../links';
import { LockedScreen } from '../LockedScreen';
import { showEquipment } from '../wording';
import { BodyMap } from './BodyMap';
import { ExerciseHistory } from './ExerciseHistory';

function Variations({ exercise }: { exercise: Exercise }): ReactElement | null {
  const { t } = useTranslation();
  const library = useExerciseLibrary();
  const variations = (['easier', 'harder'] as const).flatMap((step) => {
    const variation = library.byId.get(exercise[`${step}Id`] ?? '');
    return variation && !variation.withdrawn ? { step, variation } : [];
  });
  if (variations.length === 0) return null;
  return (
    <Section title={t('train.exercise.variations')}>
      <Card>
        {variations.map(({ step, variation }) => (
          <ExerciseRow
            key={step}
            exercise={variation}
            overline={t(`train.exercise.${step}`)}
            onPress={() => openExercise(variation)}
          />
        ))}
      </Card>
    </Section>
  );
}

export function ExerciseScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const exercise = useExerciseLibrary().byId.get(id);
  const isTrained = exerciseSessions(useTrainingHistory(), id).length > 0;
  if (!exercise) return <NotFoundScreen />;
  if (exercise.locked) return <LockedScreen />;

  const history = (
    <Section title={t('train.exercise.history')}>
      <ExerciseHistory exercise={exercise} />
    </Section>
  );

  return (
    <Screen backTo="/train" overline={t(`words.pattern.${exercise.pattern}`)} title={exercise.name}>
      <DemoVideo exercise={exercise} style={styles.demo} />
      <Row wrap gap={6}>
        <Tag label={t(`words.level.${exercise.difficulty}`)} />
        <Tag label={showEquipment(exercise.equipment)} />
        {exercise.perSide && <Tag label={t('train.exercise.perSide')} />}
        {exercise.highImpact && <Tag tone="warning" label={t('train.exercise.highImpact')} />}
      </Row>
      {isTrained && <AfterFirstPaint>{history}</AfterFirstPaint>}
      <CoachNote note={exercise.cue} />
      <Section title={t('train.exercise.tips')}>
        <FormTips tips={exercise.formTips} />
      </Section>
      <AfterFirstPaint>
        {exercise.muscles.length > 0 && (
          <Section title={t('train.exercise.muscles')}>
            <BodyMap worked={exercise} />
          </Section>
        )}
        {!isTrained && history}
        <Variations exercise={exercise} />
      </AfterFirstPaint>
    </Screen>
  );
}

const styles = StyleSheet.create({
  demo: { width: '100%', maxWidth: 420, aspectRatio: 1, alignSelf: 'center' },
});
