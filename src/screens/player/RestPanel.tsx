import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type PlayerView, REST_ADJUST_SEC } from '#domain';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { palette, radii, space, tintOf } from '@/constants/theme';
import { sendToPlayer } from '@/stores/workoutRunner';
import { BigFigure } from './BigFigure';
import { showClock } from './setWording';

const NEARLY_OVER_SEC = 10;

interface Props {
  kind: Exclude<PlayerView['step']['kind'], 'work'>;
  remainingSec: number;
  isPaused: boolean;
}

/** Any wait between two pieces of work: a rest, the lead-in or a change of sides. */
export function RestPanel({ kind, remainingSec, isPaused }: Props): ReactElement {
  const { t } = useTranslation();
  const tone = kind === 'rest' && remainingSec <= NEARLY_OVER_SEC ? 'warning' : 'action';
  const title = t(`player.steps.${kind}`);
  const seconds = REST_ADJUST_SEC;
  return (
    <Column
      gap={space.tight}
      style={[styles.panel, { borderColor: palette[tone], backgroundColor: tintOf(tone) }]}
    >
      <Row spread>
        <Column grow gap={0}>
          <Text variant="title" tone={tone} aria-live="polite" maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          {isPaused && <Text variant="row">{t('player.paused')}</Text>}
        </Column>
        <BigFigure role="timer" size={68} tone={tone}>
          {showClock(remainingSec)}
        </BigFigure>
      </Row>
      <Row>
        <Button
          grow
          compact
          kind="secondary"
          label={t('player.lessTime', { seconds })}
          onPress={() => sendToPlayer({ type: 'adjust', seconds: -seconds })}
        />
        <Button
          grow
          compact
          kind="secondary"
          label={t('player.moreTime', { seconds })}
          onPress={() => sendToPlayer({ type: 'adjust', seconds })}
        />
        <Button
          grow
          compact
          label={t('common.skip')}
          style={{ backgroundColor: palette[tone] }}
          onPress={() => sendToPlayer({ type: 'skip' })}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: space.gap,
    paddingTop: space.tight,
    borderRadius: radii.card,
    borderWidth: 1.5,
  },
});
