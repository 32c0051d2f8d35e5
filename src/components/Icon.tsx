import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { palette, type Tone } from '@/constants/theme';

/** Import each glyph alone, from `lucide-react-native/icons/<name>`: the root has them all. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

export function Icon({ glyph: Shape, size = 20, tone = 'soft', filled }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Shape size={size} color={palette[tone]} fill={filled ? palette[tone] : 'none'} />
    </View>
  );
}
