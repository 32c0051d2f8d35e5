import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ChecklistRow } from '#domain';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useProfile } from '@/hooks/useProfile';
import { useLineNotes } from '../useLineNotes';
import { isBought, type ListSection } from '../wording';
import { ListLineRow } from './ListLineRow';

interface Props extends ListSection {
  listId: string | null;
  isHidden: (row: ChecklistRow) => boolean;
  onOpen: (row: ChecklistRow) => void;
}

export function SectionCard({ title, hint, rows, listId, isHidden, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  const notesOf = useLineNotes();
  const done = rows.filter(isBought).length;
  const isComplete = done === rows.length;
  return (
    <Card role="group" aria-label={title} edge={isComplete ? 'done' : 'edge'} style={styles.card}>
      <Column gap={2} style={styles.heading}>
        <Row spread>
          <Text role="heading" aria-level={2} variant="button">
            {title}
          </Text>
          <Text variant="smallStrong" tone={isComplete ? 'done' : 'soft'}>
            {t('shopping.aisleProgress', { done, total: rows.length })}
          </Text>
        </Row>
        {!!hint && (
          <Text variant="small" tone="soft">
            {hint}
          </Text>
        )}
      </Column>
      {rows
        .filter((row) => !isHidden(row))
        .map((row) => (
          <ListLineRow
            key={row.tickId}
            {...row}
            listId={listId}
            units={units}
            {...notesOf(row)}
            onOpen={onOpen}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  heading: { paddingHorizontal: space.card, paddingVertical: space.gap },
});
