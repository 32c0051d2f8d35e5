import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { BRAND_MARK } from '@/constants/brand';
import { palette } from '@/constants/theme';

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G
        fill="none"
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={BRAND_MARK.roof} stroke={palette.done} />
        <Path d={BRAND_MARK.dumbbell} stroke={palette.action} />
      </G>
    </Svg>
  );
}
