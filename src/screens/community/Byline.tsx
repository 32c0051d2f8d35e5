import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PostComment } from '#domain';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useIsCramped } from '@/components/useIsCramped';
import { palette, radii, tintOf } from '@/constants/theme';
import { useProfile, useToday } from '@/hooks/useProfile';
import { t } from '@/i18n';
import { showMoment } from '@/i18n/format';

interface Props {
  item: Pick<PostComment, 'authorName' | 'authorIsStaff' | 'createdAt'>;
  action?: ReactNode;
}

export function Byline({ item, action = null }: Props): ReactElement {
  const when = showMoment(item.createdAt, useToday(), useProfile().timeZone);
  const isCramped = useIsCramped();
  return (
    <ListRow
      title={item.authorName}
      detail={item.authorIsStaff ? `${t('community.coachTeam')} · ${when}` : when}
      trailing={action}
      leading={
        !isCramped && (
          <View aria-hidden style={[styles.avatar, item.authorIsStaff && styles.staff]}>
            <Text variant="row" tone={item.authorIsStaff ? 'onAction' : 'action'}>
              {[...item.authorName][0]?.toUpperCase()}
            </Text>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tintOf('action'),
  },
  staff: { backgroundColor: palette.action },
});
