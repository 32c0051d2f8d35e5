import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/constants/theme';
import { type Glyph, Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  /** A small line above the title. */
  overline?: string;
  detail?: string;
  tone?: Tone;
  glyph?: Glyph;
  leading?: ReactNode;
  /** In place of the chevron that a tappable row ends with; null for nothing. */
  trailing?: ReactNode;
  /** Goes under the detail: tags, for instance. */
  children?: ReactNode;
}

export function ListRow({
  title,
  overline,
  detail,
  tone = 'text',
  glyph,
  leading,
  trailing,
  children,
  style,
  ...touchable
}: Props): ReactElement {
  const chevron = touchable.onPress && <Icon glyph={ChevronRight} tone="faint" size={18} />;
  const content = (
    <>
      {glyph ? <Icon glyph={glyph} tone={tone === 'text' ? 'action' : tone} /> : leading}
      <Column grow gap={2}>
        {!!overline && (
          <Text variant="label" tone="soft">
            {overline}
          </Text>
        )}
        <Text variant="row" tone={tone}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" tone="soft">
            {detail}
          </Text>
        )}
        {children}
      </Column>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return touchable.onPress ? (
    <Touchable style={[styles.row, style]} {...touchable}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: space.gap },
});
