import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Picture } from '@/components/Picture';
import type { LocalPhoto } from '@/services/photos/pickPhoto';
import { PhotoField } from '../photos/PhotoField';
import { StoredPhoto } from '../photos/StoredPhoto';

interface Props {
  /** Shown in place of the stored one. */
  localPhoto: LocalPhoto | null;
  photoKey: string | null;
  onChange: (photo: LocalPhoto | null) => void;
}

export function EntryPhoto({ localPhoto, photoKey, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  if (!localPhoto && !photoKey) return <PhotoField photo={null} onChange={onChange} />;
  const look = { label: t('photos.chosen'), fit: 'contain', style: styles.photo } as const;
  return (
    <>
      {photoKey && !localPhoto ? (
        <StoredPhoto photoKey={photoKey} {...look} />
      ) : (
        <Picture source={localPhoto} {...look} />
      )}
      <Button kind="quiet" compact label={t('photos.remove')} onPress={() => onChange(null)} />
    </>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 1 } });
