import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '#domain';
import { palette, radii, type Tone } from '@/constants/theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  /** Leave it out where the text beside the bar says the same. */
  label?: string;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({ share, label, tone = 'action', height = 4 }: Props): ReactElement {
  const percent = clamp(share || 0, 0, 1) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={{ height, width: `${percent}%`, backgroundColor: palette[tone] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: palette.edge,
  },
});
