import FastForward from 'lucide-react-native/icons/fast-forward';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { sendToPlayer } from '@/stores/workoutRunner';

interface Props {
  name: string;
  onDiscard: () => void;
  onClose: () => void;
}

export function OptionsSheet({ name, onDiscard, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  function choose(type: 'skipExercise' | 'finish'): void {
    sendToPlayer({ type });
    onClose();
  }

  return (
    <Sheet title={t('player.options')} onClose={onClose}>
      <ListRow
        glyph={FastForward}
        title={t('player.skipExercise')}
        detail={t('player.skipExerciseDetail', { name })}
        trailing={null}
        onPress={() => choose('skipExercise')}
      />
      <ListRow
        glyph={Flag}
        title={t('player.finishEarly')}
        detail={t('player.finishEarlyDetail')}
        trailing={null}
        onPress={() => choose('finish')}
      />
      <ListRow
        glyph={Trash}
        tone="danger"
        title={t('player.discard')}
        trailing={null}
        onPress={onDiscard}
      />
    </Sheet>
  );
}
