import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, radii, space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

/** A sheet is open for as long as it is rendered, and its content scrolls. */
export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function SheetHeading({ title, onClose }: Omit<SheetProps, 'children'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Text variant="section" role="heading" aria-level={2} style={sheetStyles.title}>
        {title}
      </Text>
      <IconButton
        glyph={X}
        tone="soft"
        label={t('common.close')}
        onPress={onClose}
        style={sheetStyles.close}
      />
    </Row>
  );
}

export const sheetStyles = StyleSheet.create({
  surface: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.card,
  },
  handle: { width: 36, height: 4, borderRadius: radii.pill, backgroundColor: palette.edge },
  content: { gap: space.gap, paddingHorizontal: space.wide },
  title: { flex: 1 },
  close: { marginRight: -space.gap },
});
