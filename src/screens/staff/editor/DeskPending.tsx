import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentKind } from '#domain';
import { ErrorState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { failureMessage } from '@/hooks/failureMessage';
import { refreshDesk } from './desk';

/** In place of a list or an editor, until the server has sent the entries. */
export function DeskPending({
  kind,
  failure,
}: {
  kind: ContentKind;
  failure: unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t(`staff.kinds.${kind}.many`)} backTo="/staff">
      {failure ? (
        <ErrorState message={failureMessage(failure)} onRetry={() => void refreshDesk(kind)} />
      ) : (
        <Skeleton heights={[48, 72, 72, 72]} />
      )}
    </Screen>
  );
}
