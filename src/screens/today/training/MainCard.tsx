import { LinearGradient } from 'expo-linear-gradient';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsCramped } from '@/components/useIsCramped';
import { GLOW, palette, radii, space, type Tone } from '@/constants/theme';

export function MainCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <LinearGradient colors={GLOW} start={{ x: 0, y: 0 }} end={{ x: 0.5, y: 1 }} style={styles.card}>
      {children}
    </LinearGradient>
  );
}

interface HeadlineProps {
  overline: string;
  title: string;
  detail?: string;
  tone?: Tone;
  /** Stands beside the words where there are no posters. */
  glyph?: Glyph;
  onPress: () => void;
  children?: ReactNode;
}

/** The top of the main card, which opens whatever it names. */
export function Headline({
  overline,
  title,
  detail,
  tone = 'action',
  glyph,
  onPress,
  children,
}: HeadlineProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Touchable onPress={onPress} style={styles.headline}>
      <Row gap={space.gap}>
        {glyph && !isCramped && (
          <Column style={styles.disc}>
            <Icon glyph={glyph} tone={tone} size={26} />
          </Column>
        )}
        <Column grow gap={3}>
          <Text variant="label" tone={tone}>
            {overline}
          </Text>
          <Text variant="section" style={styles.title}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="small" tone="soft">
              {detail}
            </Text>
          )}
        </Column>
        <Icon glyph={ChevronRight} size={20} />
      </Row>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.gap,
    padding: space.card,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: palette.line,
  },
  headline: { gap: space.gap },
  title: { fontSize: 20, lineHeight: 25 },
  disc: { padding: space.card, borderRadius: radii.pill, backgroundColor: palette.scrim },
});
