import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { PlayerView } from '#domain';
import { Column } from '@/components/Layout';
import { space } from '@/constants/theme';
import { useProfile } from '@/hooks/useProfile';
import { useExerciseLibrary } from '@/hooks/useTraining';
import { CoachNotes } from './CoachNotes';
import { DemoVideo } from './DemoVideo';
import { ExerciseHeading } from './ExerciseHeading';
import { NextTarget } from './NextTarget';
import { NextUp } from './NextUp';
import type { SheetKind } from './PlayerSheet';
import { RestPanel } from './RestPanel';
import { WorkPanel } from './WorkPanel';

interface Props {
  view: PlayerView;
  /** The demo runs on behind a sheet, though the clock waits. */
  isDemoPaused: boolean;
  onOpen: (kind: SheetKind) => void;
}

/** The demo takes the room that the rest leaves. It scrolls only with very large text. */
export function PlayerStage({ view, isDemoPaused, onOpen }: Props): ReactElement {
  const { units } = useProfile();
  const { byId } = useExerciseLibrary();
  const { step, current, next } = view;
  const exercise = byId.get(current.block.exerciseId);
  const demos = [...new Set([exercise, next && byId.get(next.block.exerciseId)])];

  return (
    <ScrollView contentContainerStyle={styles.stage}>
      {demos.map(
        (shown) =>
          shown && (
            <DemoVideo
              key={shown.id}
              exercise={shown}
              standBy={shown !== exercise}
              paused={isDemoPaused}
              style={styles.demo}
            />
          ),
      )}
      <Column gap={2}>
        <ExerciseHeading
          name={exercise?.name ?? ''}
          current={current}
          isNext={step.kind === 'rest'}
          onTips={() => onOpen('tips')}
          onSwap={() => onOpen('swap')}
        />
        {step.kind !== 'work' && <NextTarget current={current} units={units} onChange={onOpen} />}
        <CoachNotes current={current} cue={exercise?.cue ?? ''} units={units} />
      </Column>
      {step.kind === 'work' ? (
        <>
          <WorkPanel view={view} onType={onOpen} />
          <NextUp current={current} next={next} />
        </>
      ) : (
        <RestPanel
          kind={step.kind}
          remainingSec={view.remainingSec ?? 0}
          isPaused={view.status === 'paused'}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, gap: space.small, paddingHorizontal: space.gutter },
  demo: { flex: 1, minHeight: 96 },
});
