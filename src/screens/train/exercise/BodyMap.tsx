import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { type Exercise, type Muscle, MUSCLES } from '#domain';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { palette, radii, space } from '@/constants/theme';
import { showMuscles } from '../wording';
import { BODY_OUTLINE, BODY_VIEW_BOX, type BodySide, MUSCLE_SHAPES } from './bodyShapes';

const FILLS = { main: palette.action, helping: `${palette.action}66`, idle: palette.edge };

type Worked = Pick<Exercise, 'muscles' | 'helperMuscles'>;

function fillOf(muscle: Muscle, { muscles, helperMuscles }: Worked): string {
  if (muscles.includes(muscle)) return FILLS.main;
  return helperMuscles.includes(muscle) ? FILLS.helping : FILLS.idle;
}

function Figure({ side, worked }: { side: BodySide; worked: Worked }): ReactElement {
  const { t } = useTranslation();
  const shapes = MUSCLE_SHAPES[side];
  return (
    <Column aria-hidden gap={space.tight}>
      <Svg width={92} height={210} viewBox={BODY_VIEW_BOX}>
        {['scale(1 1)', 'scale(-1 1)'].map((transform) => (
          <G key={transform} transform={transform}>
            <Path d={BODY_OUTLINE} fill={palette.line} />
            {MUSCLES.filter((muscle) => muscle in shapes).map((muscle) => (
              <Path key={muscle} d={shapes[muscle]} fill={fillOf(muscle, worked)} />
            ))}
          </G>
        ))}
      </Svg>
      <Text variant="tag" tone="faint" centred>
        {t(`train.exercise.${side}`)}
      </Text>
    </Column>
  );
}

function Key({ part, muscles }: { part: 'main' | 'helping'; muscles: Muscle[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap={space.tight}>
      <Row gap={6}>
        <View style={[styles.dot, { backgroundColor: FILLS[part] }]} />
        <Text variant="label" tone="soft">
          {t(`train.exercise.${part}`)}
        </Text>
      </Row>
      <Text variant="row">{showMuscles(muscles)}</Text>
    </Column>
  );
}

export function BodyMap({ worked }: { worked: Worked }): ReactElement {
  return (
    <Card>
      <Row wrap gap={space.gutter}>
        <Row gap={space.tight}>
          <Figure side="front" worked={worked} />
          <Figure side="back" worked={worked} />
        </Row>
        <Column gap={space.gutter} style={styles.keys}>
          <Key part="main" muscles={worked.muscles} />
          {worked.helperMuscles.length > 0 && <Key part="helping" muscles={worked.helperMuscles} />}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  keys: { flexGrow: 1, flexBasis: 90 },
});
