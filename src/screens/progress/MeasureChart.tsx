import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BODY_MEASURES, type BodyMeasure, readingsOf } from '#domain';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { LineChart } from '@/components/LineChart';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { showDate } from '@/i18n/format';
import { scaleOf } from './measures';

function Trend({ measure }: { measure: BodyMeasure }): ReactElement {
  const { t } = useTranslation();
  const { units, targetWeightKg } = useProfile();
  const readings = readingsOf(useRecords('progressEntry'), measure);
  const [first, latest] = [readings[0], readings.at(-1)];
  if (!first || !latest) return <Text tone="soft">{t('progress.chart.none')}</Text>;

  const show = (value: number): string => scaleOf(measure).show(value, units);
  const change = latest.value - first.value;
  const hasTrend = readings.length > 1;
  return (
    <>
      <Column gap={0}>
        <Text variant="hero" tone="action">
          {show(latest.value)}
        </Text>
        <Text variant="small" tone="soft">
          {hasTrend
            ? t(change === 0 ? 'progress.chart.same' : 'progress.chart.change', {
                change: `${change < 0 ? '−' : '+'}${show(Math.abs(change))}`,
                date: showDate(first.date, 'withYear'),
              })
            : t('progress.chart.first')}
        </Text>
      </Column>
      {hasTrend && (
        <LineChart
          points={readings}
          label={t('progress.chart.label', { measure: t(`progress.measure.${measure}`) })}
          show={show}
          target={measure === 'weightKg' ? targetWeightKg : null}
        />
      )}
    </>
  );
}

export function MeasureChart(): ReactElement {
  const { t } = useTranslation();
  const [measure, setMeasure] = useState<BodyMeasure>('weightKg');
  return (
    <Card>
      <Segments
        label={t('progress.chart.choose')}
        options={BODY_MEASURES}
        labelOf={(option) => t(`progress.measure.${option}`)}
        value={measure}
        onChange={setMeasure}
      />
      <Trend measure={measure} />
    </Card>
  );
}
