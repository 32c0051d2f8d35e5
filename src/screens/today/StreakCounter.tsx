import Flame from 'lucide-react-native/icons/flame';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette, radii, space, tintOf, TOUCH_SIZE } from '@/constants/theme';
import { usePlanProgress, useStreak } from '@/hooks/useTraining';
import { StatRow } from '../train/StatRow';

function TodaysStanding({ counts }: { counts: boolean }): ReactElement {
  const { t } = useTranslation();
  const progress = usePlanProgress();
  const isResting = progress?.status === 'active' && progress.current?.isRest;
  const standing = (counts && 'counted') || (isResting && 'resting') || 'open';
  return (
    <Text tone="soft">
      {t('today.streak.rule')} {t(`today.streak.${standing}`)}
    </Text>
  );
}

/** The flame fills once today counts. */
export function StreakCounter(): ReactElement {
  const { t } = useTranslation();
  const { current, longest, includesToday } = useStreak();
  const [open, setOpen] = useState(false);
  const tone = current > 0 ? 'warning' : 'soft';
  return (
    <>
      <Touchable
        aria-label={t('today.streak.label', { count: current })}
        onPress={() => setOpen(true)}
        style={[styles.pill, includesToday && styles.lit]}
      >
        <Icon glyph={Flame} tone={tone} size={18} filled={includesToday} />
        <Text variant="button" tone={tone}>
          {current}
        </Text>
      </Touchable>
      {open && (
        <Sheet title={t('today.streak.title')} onClose={() => setOpen(false)}>
          <StatRow
            stats={[
              {
                label: t('today.streak.current'),
                value: t('today.streak.days', { count: current }),
              },
              {
                label: t('today.streak.longest'),
                value: t('today.streak.days', { count: longest }),
              },
            ]}
          />
          <TodaysStanding counts={includesToday} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.card,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
  lit: { backgroundColor: tintOf('warning') },
});
