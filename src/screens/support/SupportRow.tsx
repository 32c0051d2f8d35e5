import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { UnreadDot } from '@/components/UnreadDot';
import { useSupportUnread } from '@/hooks/useSupportUnread';

export function SupportRow(): ReactElement {
  const { t } = useTranslation();
  const count = useSupportUnread();
  return (
    <ListRow
      glyph={MessagesSquare}
      title={t('support.title')}
      detail={count > 0 ? t('support.unread', { count }) : t('support.entryDetail')}
      trailing={count > 0 ? <UnreadDot /> : undefined}
      onPress={() => router.push('/support')}
    />
  );
}
