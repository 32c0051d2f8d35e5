import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { palette, type Tone } from '@/constants/theme';

/** Import each glyph alone, from `lucide-react-native/icons/<name>`: the root has them all. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

/** What a view has by default, and a browser's own element lacks. */
const AS_VIEW = { position: 'relative', flexShrink: 0 } as const;

export function Icon({ glyph: Shape, size = 20, tone = 'soft', filled }: Props): ReactElement {
  const colour = palette[tone];
  return (
    <Shape aria-hidden size={size} color={colour} fill={filled ? colour : 'none'} style={AS_VIEW} />
  );
}
