import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { space } from '@/constants/theme';
import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { WorkoutWords } from '../../train/WorkoutWords';

/** Offers a beginner the words of a workout, until they have logged one. */
export function FirstSteps(): ReactElement | null {
  const { t } = useTranslation();
  const { level } = useProfile();
  const hasTrained = useRecords('sessionLog').length > 0;
  const [open, setOpen] = useState(false);
  if (level !== 'beginner' || hasTrained) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        glyph={CircleQuestionMark}
        title={t('today.firstSteps')}
        detail={t('today.firstStepsHint')}
        onPress={() => setOpen(true)}
      />
      {open && <WorkoutWords onClose={() => setOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: space.small } });
