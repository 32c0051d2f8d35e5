import Pencil from 'lucide-react-native/icons/pencil';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Utensils from 'lucide-react-native/icons/utensils';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ChecklistRow, tickFor, type UnitSystem } from '#domain';
import { CheckMark } from '@/components/CheckMark';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette, space } from '@/constants/theme';
import { attempt } from '@/hooks/useAction';
import { t } from '@/i18n';
import { saveRecord } from '@/stores/records';
import { isBought, type LineNotes, showExtra, showRowAmount } from '../wording';

const ROW_HEIGHT = 52;

interface Props extends ChecklistRow, LineNotes {
  listId: string | null;
  units: UnitSystem;
  onOpen: (row: ChecklistRow) => void;
}

/** The row arrives spread out, so that a tick draws only the line that it changed. */
export const ListLineRow = memo(function ListLineRow({
  listId,
  units,
  shelfMeasure,
  allergenWarning,
  onOpen,
  ...row
}: Props): ReactElement {
  const bought = isBought(row);
  const amount = showRowAmount(row, units).replace(' ', '\u00a0');

  function tick(): void {
    const { id, data } = tickFor(row, listId, !bought);
    void attempt(() => saveRecord('shoppingTick', id, data));
  }

  return (
    <Row gap={0} style={styles.row}>
      <Touchable role="checkbox" aria-checked={row.checked} onPress={tick} style={styles.tick}>
        <CheckMark checked={row.checked} />
        <Column grow gap={0}>
          <Text tone={bought ? 'faint' : 'text'} style={[styles.words, bought && styles.bought]}>
            {row.name}
            {amount !== '' && (
              <>
                {' '}
                <Text variant="row" tone={bought ? 'faint' : 'action'} style={styles.words}>
                  {amount}
                </Text>
              </>
            )}
          </Text>
          {!!allergenWarning && (
            <Text variant="smallStrong" tone="danger">
              {allergenWarning}
            </Text>
          )}
          {!!shelfMeasure && (
            <Text variant="small" tone="soft">
              {shelfMeasure}
            </Text>
          )}
          {row.freezeOrBuyLater && (
            <Row gap={space.tight}>
              <Icon glyph={Snowflake} size={12} />
              <Text variant="small" tone="soft">
                {t('shopping.freeze')}
              </Text>
            </Row>
          )}
        </Column>
        {row.extraQty > 0 && <Tag status tone="warning" label={showExtra(row, units)} />}
      </Touchable>
      <Touchable
        aria-label={t(row.manual ? 'shopping.item.edit' : 'shopping.uses.open', { name: row.name })}
        onPress={() => onOpen(row)}
        style={styles.more}
      >
        <Icon glyph={row.manual ? Pencil : Utensils} tone="faint" size={16} />
        {!row.manual && (
          <Text variant="tag" tone="faint">
            {row.uses.length}
          </Text>
        )}
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', borderTopWidth: 1, borderTopColor: palette.line },
  tick: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingLeft: space.card,
    paddingVertical: space.tight,
  },
  words: { fontSize: 16, lineHeight: 22 },
  bought: { textDecorationLine: 'line-through' },
  more: {
    minWidth: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
});
