import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Column } from '@/components/Layout';
import { SwitchRow } from '@/components/SwitchRow';
import { attempt } from '@/hooks/useAction';
import { chooseVoice, useVoiceStore, type VoiceChoices } from '@/stores/voiceSettings';

export function VoiceSettings(): ReactElement {
  const { t } = useTranslation();
  const choices = useVoiceStore();
  const offered: (keyof VoiceChoices)[] =
    Platform.OS === 'android' && choices.speaks
      ? ['speaks', 'speaksWithScreenOff', 'vibrates']
      : ['speaks', 'vibrates'];
  return (
    <Column>
      {offered.map((name) => (
        <SwitchRow
          key={name}
          title={t(`player.voice.${name}`)}
          detail={t(`player.voice.${name}Detail`)}
          value={choices[name]}
          onChange={(value) => void attempt(() => chooseVoice({ [name]: value }))}
        />
      ))}
    </Column>
  );
}
