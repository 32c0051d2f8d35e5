import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PlayerView } from '#domain';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { goBack } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { attempt } from '@/hooks/useAction';
import { chooseVoice, useVoiceStore } from '@/stores/voiceSettings';
import { showClock } from './setWording';

interface Props {
  title: string;
  view: PlayerView;
  onOptions: () => void;
}

export function PlayerHeader({ title, view, onOptions }: Props): ReactElement {
  const { t } = useTranslation();
  const speaks = useVoiceStore((choices) => choices.speaks);
  const time = showClock(view.elapsedSec);
  const { setsDone: done, setsInAll: total } = view;
  return (
    <Column gap={space.tight}>
      <Row gap={0} style={styles.row}>
        <IconButton glyph={ChevronLeft} label={t('player.leave')} onPress={() => goBack()} />
        <Column grow gap={0}>
          <Text variant="smallStrong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="small" tone="soft" numberOfLines={1} style={styles.figures}>
            {total > 0 ? t('player.standing', { time, done, total }) : time}
          </Text>
        </Column>
        <IconButton
          glyph={speaks ? Volume2 : VolumeX}
          tone={speaks ? 'text' : 'warning'}
          label={t(speaks ? 'player.mute' : 'player.unmute')}
          onPress={() => void attempt(() => chooseVoice({ speaks: !speaks }))}
        />
        <IconButton glyph={Ellipsis} label={t('player.options')} onPress={onOptions} />
      </Row>
      <ProgressBar share={view.workoutProgress} label={t('player.progress')} height={3} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: space.tight, marginHorizontal: -space.gap },
  figures: { fontVariant: ['tabular-nums'] },
});
