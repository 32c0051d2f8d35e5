import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { Picture } from '@/components/Picture';
import { pictureUrl } from '@/services/api/mediaUrl';
import type { Summary } from './summaries';

type Props = Partial<ComponentProps<typeof ListRow>> & { summary: Summary };

export function SummaryRow({
  summary: { title, detail, pictureKey },
  ...row
}: Props): ReactElement {
  const picture = pictureKey !== undefined && (
    <Picture size={48} source={pictureUrl(pictureKey, 'small')} />
  );
  return <ListRow title={title} detail={detail} leading={picture} {...row} />;
}
