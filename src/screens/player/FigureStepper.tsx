import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TOUCH_SIZE } from '@/constants/theme';

interface Props {
  what: string;
  /** The figure in words, for a screen reader. */
  figure: string;
  caption?: string | null;
  /** Null where it can go no further that way. */
  onDown: (() => void) | null;
  onUp: (() => void) | null;
  onType: () => void;
  children: ReactNode;
}

export function FigureStepper({
  what,
  figure,
  caption,
  onDown,
  onUp,
  onType,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        raised
        glyph={Minus}
        label={t('common.decrease', { what })}
        disabled={!onDown}
        onPress={onDown ?? undefined}
      />
      <Touchable
        aria-label={t('player.typeFigure', { figure: caption ? `${caption}: ${figure}` : figure })}
        onPress={onType}
        style={styles.figure}
      >
        <Row style={styles.words}>{children}</Row>
        {!!caption && (
          <Text variant="small" tone="soft" centred style={styles.caption}>
            {caption}
          </Text>
        )}
      </Touchable>
      <IconButton
        raised
        glyph={Plus}
        label={t('common.increase', { what })}
        disabled={!onUp}
        onPress={onUp ?? undefined}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
  },
  words: { justifyContent: 'center' },
  caption: { marginTop: -2 },
});
