import ImageOff from 'lucide-react-native/icons/image-off';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Picture } from '@/components/Picture';
import { useMediaSource } from '@/hooks/useMediaSource';

type Props = Omit<ComponentProps<typeof Picture>, 'source'> & { photoKey: string };

/** A member's photo, which the server gives only to those who may see it. */
export function StoredPhoto({ photoKey, ...picture }: Props): ReactElement {
  const { t } = useTranslation();
  const { source, failed, retry } = useMediaSource(photoKey);
  if (!failed) return <Picture source={source} {...picture} />;
  return (
    <Banner
      tone="soft"
      glyph={ImageOff}
      message={t('photos.notLoaded')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
