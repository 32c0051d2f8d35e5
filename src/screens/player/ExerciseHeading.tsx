import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SetInView } from '#domain';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { t } from '@/i18n';

interface Props {
  name: string;
  current: SetInView;
  isNext: boolean;
  onTips: () => void;
  onSwap: () => void;
}

function placeOf({ block, set }: SetInView): string {
  if (block.kind !== 'main') return t(`player.${block.kind}`);
  return t(block.circuit === null ? 'player.setOf' : 'player.roundOf', { set, sets: block.sets });
}

export function ExerciseHeading({ name, current, isNext, onTips, onSwap }: Props): ReactElement {
  const place = placeOf(current);
  return (
    <Column gap={0}>
      <Row gap={0} style={styles.tools}>
        <Text variant="label" tone="soft" style={styles.place}>
          {isNext ? `${t('player.next')} · ${place}` : place}
        </Text>
        <Button kind="quiet" compact label={t('player.tips')} onPress={onTips} />
        <Button kind="quiet" compact label={t('player.swap')} onPress={onSwap} />
      </Row>
      <Text variant="title" role="heading" aria-live="polite">
        {name}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tools: { marginTop: -space.small, marginBottom: -space.tight, marginRight: -space.gap },
  place: { flex: 1 },
});
