import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SupportMessage } from '#domain';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { space, tintOf } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useProfile, useToday } from '@/hooks/useProfile';
import { showMoment } from '@/i18n/format';
import { StoredPhoto } from '../photos/StoredPhoto';

interface Props {
  message: SupportMessage;
  /** Sent by the side that is reading. */
  outgoing: boolean;
}

export function MessageBubble({ message, outgoing }: Props): ReactElement {
  const { t } = useTranslation();
  const name = message.senderId === useAccount().user.id ? t('support.you') : message.senderName;
  const when = showMoment(message.createdAt, useToday(), useProfile().timeZone);
  const caption = [name, when, ...(outgoing && message.read ? [t('support.seen')] : [])];
  return (
    <Card style={[styles.bubble, outgoing && styles.outgoing]}>
      {message.imageKey !== null && (
        <StoredPhoto
          photoKey={message.imageKey}
          label={t('support.imageFrom', { name })}
          fit="contain"
          size={240}
        />
      )}
      {message.body !== '' && <Text selectable>{message.body}</Text>}
      <Text variant="tag" tone="soft">
        {caption.join(' · ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '86%', alignSelf: 'flex-start', gap: space.tight, padding: space.gap },
  outgoing: { alignSelf: 'flex-end', backgroundColor: tintOf('action') },
});
