import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Checklist } from '#domain';
import { Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { isBought } from '../wording';

export function ListProgress({ checklist }: { checklist: Checklist }): ReactElement {
  const { t } = useTranslation();
  const { aisles, totalCount: total } = checklist;
  const count = aisles.flatMap(({ rows }) => rows).filter((row) => !isBought(row)).length;
  const done = total - count;
  const tone = count === 0 ? 'done' : 'action';
  return (
    <>
      <Row spread role="status">
        <Text variant="smallStrong" tone="soft">
          {t('shopping.progress', { done, total })}
        </Text>
        <Text variant="smallStrong" tone={tone}>
          {count === 0 ? t('shopping.allDone') : t('shopping.left', { count })}
        </Text>
      </Row>
      <ProgressBar share={done / total} tone={tone} />
    </>
  );
}
