import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Picture } from '@/components/Picture';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { LocalPhoto } from '@/services/photos/pickPhoto';

interface Props {
  photo: LocalPhoto | null;
  onChange: (photo: LocalPhoto | null) => void;
  size?: number;
}

/** A button to choose a photo, or the chosen photo with a way to take it off. */
export function PhotoField({ photo, onChange, size = 120 }: Props): ReactElement {
  const { t } = useTranslation();
  const { busy, pick } = usePhotoPicker(onChange);
  if (!photo) {
    return (
      <Button
        kind="secondary"
        glyph={ImagePlus}
        label={t('photos.add')}
        busy={busy}
        onPress={pick}
      />
    );
  }
  return (
    <Row>
      <Picture source={photo} size={size} label={t('photos.chosen')} />
      <Button kind="quiet" compact label={t('photos.remove')} onPress={() => onChange(null)} />
    </Row>
  );
}
