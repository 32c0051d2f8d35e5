import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SetInView, UnitSystem } from '#domain';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { showLoading, showTarget } from './setWording';

interface Props {
  current: SetInView;
  units: UnitSystem;
  onChange: (figure: 'reps' | 'weight') => void;
}

/** The coming set, during the rest in which the member loads the bar or fetches the weights. */
export function NextTarget({ current, units, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { block, target, suggestion } = current;
  const { rack } = suggestion;
  const loading = target.weightKg ? showLoading(target.weightKg, rack && { ...rack, units }) : null;
  const canChange = block.kind === 'main' && (rack !== null || block.reps !== null);
  return (
    <Row>
      <Column grow gap={0}>
        <Text variant="title" tone="action">
          {showTarget(current, units)}
        </Text>
        {!!loading && <Text variant="smallStrong">{loading}</Text>}
      </Column>
      {canChange && (
        <Button
          kind="quiet"
          compact
          label={t('player.change')}
          aria-label={t('player.changeNext')}
          style={styles.change}
          onPress={() => onChange(rack ? 'weight' : 'reps')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  change: { marginVertical: -space.tight, marginRight: -space.gap },
});
