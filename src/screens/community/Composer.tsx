import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { TextField } from '@/components/TextField';
import { space } from '@/constants/theme';
import type { MessageDraft } from '@/hooks/useMessageDraft';
import { useOnline } from '@/hooks/useOnline';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { PhotoField } from '../photos/PhotoField';
import { OfflineNotice } from './notices';

interface Props {
  label: string;
  draft: MessageDraft;
  withPhoto?: boolean;
}

/** The bar at the foot of a conversation. */
export function Composer({ label, draft, withPhoto }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const picker = usePhotoPicker(draft.setPhoto);
  return (
    <>
      {!online && <OfflineNotice />}
      {draft.photo !== null && (
        <PhotoField photo={draft.photo} onChange={draft.setPhoto} size={64} />
      )}
      <Row gap={space.tight} style={styles.bar}>
        {withPhoto && (
          <IconButton
            glyph={ImagePlus}
            tone="soft"
            label={t('photos.add')}
            disabled={picker.busy}
            onPress={picker.pick}
          />
        )}
        <TextField
          grow
          hideLabel
          multiline
          compact
          label={label}
          placeholder={label}
          error={draft.error}
          value={draft.body}
          onChangeText={draft.setBody}
        />
        <IconButton
          glyph={SendHorizontal}
          tone="action"
          label={t('community.send')}
          disabled={!online || draft.busy}
          onPress={draft.send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ bar: { alignItems: 'flex-start' } });
