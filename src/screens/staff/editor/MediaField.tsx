import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MEDIA_RULES } from '#domain';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Row } from '@/components/Layout';
import { Picture } from '@/components/Picture';
import { failureMessage } from '@/hooks/failureMessage';
import { attempt } from '@/hooks/useAction';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { pictureUrl } from '@/services/api/mediaUrl';
import { uploadMedia, uploadPhoto } from '@/services/api/uploads';
import { pickFile } from '@/services/media/pickFile';
import { FormStatusContext } from './fields';
import { RowTools } from './RowTools';

const MIME_TYPES = { demo: 'video/mp4', cue: 'audio/mpeg' };
const MEGABYTE = 1024 * 1024;

interface Props {
  kind: 'dish' | 'poster' | keyof typeof MIME_TYPES;
  mediaKey: string | null;
  onChange: (key: string | null) => void;
  /** Shows a video or a recording. A picture shows itself. */
  preview?: ReactNode;
}

/** Uploads a file as soon as it is chosen. Members get it when the item is published. */
export function MediaField({ kind, mediaKey, onChange, preview }: Props): ReactElement {
  const { t } = useTranslation();
  const { duringUpload } = use(FormStatusContext);
  const [uploading, setUploading] = useState(false);
  const [error, setError] = useState<string>();
  const { maxBytes } = MEDIA_RULES[kind];
  const megabytes = maxBytes / MEGABYTE;
  const label = t(`staff.media.${kind}.label`);

  function follow(upload: Promise<string>): void {
    setUploading(true);
    setError(undefined);
    const ended = upload.then(onChange, (failure: unknown) => setError(failureMessage(failure)));
    duringUpload(ended.then(() => setUploading(false)));
  }

  const photoPicker = usePhotoPicker((photo) => follow(uploadPhoto(kind, photo)));

  async function choose(): Promise<void> {
    if (kind === 'dish' || kind === 'poster') return photoPicker.pick();
    const file = await pickFile(MIME_TYPES[kind]);
    if (!file) return;
    if (file.size > maxBytes) setError(t('staff.media.tooLarge', { megabytes }));
    else follow(file.arrayBuffer().then((bytes) => uploadMedia(kind, bytes)));
  }

  return (
    <Field label={label} hint={t(`staff.media.${kind}.hint`, { megabytes })} error={error}>
      <Row>
        {mediaKey !== null &&
          (preview ?? <Picture size={96} label={label} source={pictureUrl(mediaKey, 'small')} />)}
        <Button
          grow
          compact
          kind="secondary"
          glyph={Upload}
          label={t(mediaKey ? 'staff.media.replace' : `staff.media.${kind}.add`)}
          aria-label={mediaKey ? t('staff.media.replaceNamed', { name: label }) : undefined}
          busy={uploading || photoPicker.busy}
          onPress={() => void attempt(choose)}
        />
        {mediaKey !== null && <RowTools name={label} onRemove={() => onChange(null)} />}
      </Row>
    </Field>
  );
}
