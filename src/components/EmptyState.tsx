import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, space, tintOf } from '@/constants/theme';
import type { LabelledAction } from './Banner';
import { Button } from './Button';
import { type Glyph, Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  glyph: Glyph;
  title: string;
  message: string;
  action?: LabelledAction;
  /** It fills a screen that has no other title. */
  titlesScreen?: boolean;
}

export function EmptyState({ glyph, title, message, action, titlesScreen }: Props): ReactElement {
  return (
    <Column style={styles.state}>
      <View style={styles.disc}>
        <Icon glyph={glyph} tone="action" size={28} />
      </View>
      <Text variant="section" role={titlesScreen ? 'heading' : undefined} centred>
        {title}
      </Text>
      <Text tone="soft" centred>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

export function ErrorState({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      glyph={CircleAlert}
      title={t('errors.title')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', padding: space.wide },
  disc: {
    padding: space.gutter,
    marginBottom: space.tight,
    borderRadius: radii.pill,
    backgroundColor: tintOf('action'),
  },
  action: { marginTop: space.small, paddingHorizontal: space.wide },
});
