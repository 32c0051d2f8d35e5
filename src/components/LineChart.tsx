import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import type { CalendarDate } from '#domain';
import { palette, space, tintOf } from '@/constants/theme';
import { showDate } from '@/i18n/format';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface ChartPoint {
  date: CalendarDate;
  value: number;
}

interface Props {
  /** Oldest first. */
  points: ChartPoint[];
  /** What the chart shows, for a screen reader. */
  label: string;
  show: (value: number) => string;
  /** Drawn as a dashed line. */
  target?: number | null;
  /** The scale reaches at least this low, so that a small change looks small. */
  floor?: number;
}

const HEIGHT = 140;
const MARGIN = 8;
const MOST_DOTS = 40;

/** Maps `values` onto a span of pixels; one lone value goes in the middle. */
function scaleOver(values: number[], from: number, to: number): (value: number) => number {
  const min = Math.min(...values);
  const range = Math.max(...values) - min;
  return (value) => from + (to - from) * (range === 0 ? 0.5 : (value - min) / range);
}

export function LineChart({ points, label, show, target, floor }: Props): ReactElement | null {
  const [width, setWidth] = useState(0);
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;

  const values = [
    ...points.map((point) => point.value),
    ...[target, floor].flatMap((value) => value || []),
  ];
  const extremes = [...new Set([Math.max(...values), Math.min(...values)])];
  const toX = scaleOver([Date.parse(first.date), Date.parse(last.date)], MARGIN, width - MARGIN);
  const toY = scaleOver(values, HEIGHT - MARGIN, MARGIN);
  const dots = points.map(({ date, value }) => ({ cx: toX(Date.parse(date)), cy: toY(value) }));
  const path = dots.map(({ cx, cy }) => `${cx},${cy}`).join(' ');
  const base = [last, first].map(({ date }) => `${toX(Date.parse(date))},${HEIGHT}`).join(' ');
  const across = (value: number): object => ({ x1: 0, x2: width, y1: toY(value), y2: toY(value) });
  const dateStyle = first.date.slice(0, 4) === last.date.slice(0, 4) ? 'dayMonth' : 'withYear';

  return (
    <Row role="img" aria-label={label} style={styles.chart}>
      <View style={[styles.axis, extremes.length === 1 && styles.single]}>
        {extremes.map((value) => (
          <Text key={value} variant="tag" tone="faint">
            {show(value)}
          </Text>
        ))}
      </View>
      <Column grow gap={space.tight} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT}>
          {extremes.map((value) => (
            <Line key={value} {...across(value)} stroke={palette.line} />
          ))}
          {!!target && <Line {...across(target)} stroke={palette.done} strokeDasharray="4 4" />}
          <Polygon points={`${path} ${base}`} fill={tintOf('action')} />
          <Polyline
            points={path}
            fill="none"
            stroke={palette.action}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {(dots.length > MOST_DOTS ? dots.slice(-1) : dots).map((dot, index) => (
            <Circle key={index} {...dot} r={3.5} fill={palette.action} />
          ))}
        </Svg>
        <Row spread style={first.date === last.date && styles.single}>
          {[...new Set([first.date, last.date])].map((date) => (
            <Text key={date} variant="tag" tone="faint">
              {showDate(date, dateStyle)}
            </Text>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  axis: { height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  single: { justifyContent: 'center' },
});
