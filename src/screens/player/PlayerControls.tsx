import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { sendToPlayer } from '@/stores/workoutRunner';

interface Props {
  step: 'counted' | 'timed' | 'waiting';
  isPaused: boolean;
}

function sending(type: 'back' | 'skip' | 'pause' | 'resume' | 'completeSet'): () => void {
  return () => sendToPlayer({ type });
}

/** The wide button is always the likeliest next tap. */
export function PlayerControls({ step, isPaused }: Props): ReactElement {
  const { t } = useTranslation();
  const pause = { glyph: Pause, label: t('player.pause'), onPress: sending('pause') };
  const resume = { glyph: Play, label: t('player.resume'), onPress: sending('resume') };
  const label = t(step === 'counted' ? 'player.logSet' : 'player.endSet');
  const complete = { glyph: Check, label, onPress: sending('completeSet') };
  const isLogging = step === 'counted' && !isPaused;
  const clock = isPaused ? resume : pause;

  return (
    <Row>
      <IconButton raised glyph={SkipBack} label={t('player.back')} onPress={sending('back')} />
      {step !== 'waiting' && <IconButton raised {...(isLogging ? pause : complete)} />}
      <Button
        grow
        kind={isLogging || isPaused ? 'primary' : 'secondary'}
        style={styles.main}
        {...(isLogging ? complete : clock)}
      />
      {step !== 'waiting' && (
        <IconButton
          raised
          glyph={SkipForward}
          label={t('player.skipSet')}
          onPress={sending('skip')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ main: { minHeight: 56 } });
