import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { palette, radii, space } from '@/constants/theme';
import { Button } from './Button';
import { DialogLayer } from './DialogLayer';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onAnswer: (confirmed: boolean) => void;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const cancel = (): void => onAnswer(false);
  return (
    <DialogLayer label={title} onDismiss={cancel}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Column style={styles.dialog}>
          <Text variant="section" role="heading" aria-level={2}>
            {title}
          </Text>
          {!!message && <Text tone="soft">{message}</Text>}
          {/* Cancel is first for the keyboard, so that Enter alone destroys nothing. */}
          <Column style={styles.buttons}>
            <Button kind="secondary" label={cancelLabel ?? t('common.cancel')} onPress={cancel} />
            <Button
              kind={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </Column>
        </Column>
      </ScrollView>
    </DialogLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.wide,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    padding: space.wide,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  buttons: { flexDirection: 'column-reverse', marginTop: space.gap },
});
