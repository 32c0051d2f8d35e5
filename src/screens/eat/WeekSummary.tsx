import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  dailyAverage,
  dayWithin,
  type MealState,
  type ResolvedWeek,
  shortfallsFrom,
} from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useIsCramped } from '@/components/useIsCramped';
import { palette, space } from '@/constants/theme';
import { t as translate } from '@/i18n';
import { showNumber } from '@/i18n/format';
import { dishSwapsOf } from './dishSwaps';
import { FitSheet } from './FitSheet';
import { showShortfall, showWhole } from './wording';

const SHORTFALLS_SHOWN = 2;

interface Props {
  week: ResolvedWeek;
  state: MealState;
  onEdit: () => void;
}

function fitTitleOf({ kind, canRefit }: ResolvedWeek, { eater }: MealState): string {
  if (!eater.targets) return translate('eat.fit.noTarget');
  const isFitted = kind === 'published' && eater.fitToGoal && !canRefit;
  const kcal = showNumber(eater.targets.kcal);
  return translate(isFitted ? 'eat.fit.fitted' : 'eat.fit.aimed', { kcal });
}

function fitDetailOf(week: ResolvedWeek, { eater, library }: MealState): string | undefined {
  const count = dishSwapsOf(week.changes).length;
  if (count > 0) return translate('eat.fit.swapped', { count });
  if (!eater.targets) return translate('eat.fit.noTargetDetail');
  if (week.kind === 'published') return translate('eat.fit.unswapped');
  if (week.slots.length === 0) return undefined;
  const { kcal, proteinG } = dailyAverage(week.slots, library);
  return translate('eat.fit.average', { kcal: showWhole(kcal), protein: showWhole(proteinG) });
}

/** The plan's name, the coach's note, and how well it fits the member. */
export function WeekSummary({ week, state, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const [isExplaining, setExplaining] = useState(false);
  const shortfalls = shortfallsFrom(dayWithin(week.weekStart, state.today), week.shortfalls);
  const hasNothingToExplain = !state.eater.targets && shortfalls.length + week.changes.length === 0;
  const isCramped = useIsCramped();
  return (
    <Card style={styles.card}>
      <Column gap={2}>
        <Row wrap={isCramped}>
          <Text variant="section" role="heading" aria-level={2} style={styles.title}>
            {week.title}
          </Text>
          <Button
            kind="quiet"
            compact
            glyph={Pencil}
            label={t('eat.week.edit')}
            onPress={onEdit}
            style={styles.edit}
          />
        </Row>
        {!!week.note && (
          <Text variant="small" tone="soft">
            {week.note}
          </Text>
        )}
      </Column>
      <ListRow
        glyph={Target}
        title={fitTitleOf(week, state)}
        detail={fitDetailOf(week, state)}
        style={styles.fit}
        onPress={() => (hasNothingToExplain ? router.push('/nutrition') : setExplaining(true))}
      >
        {shortfalls.slice(0, SHORTFALLS_SHOWN).map((shortfall) => (
          <Text key={shortfall.code} variant="small" tone="warning">
            {showShortfall(shortfall, week.weekStart)}
          </Text>
        ))}
        {shortfalls.length > SHORTFALLS_SHOWN && (
          <Text variant="smallStrong" tone="warning">
            {t('eat.fit.more', { count: shortfalls.length - SHORTFALLS_SHOWN })}
          </Text>
        )}
      </ListRow>
      {isExplaining && (
        <FitSheet {...{ week, state, shortfalls }} onClose={() => setExplaining(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: 10 },
  title: { flexGrow: 1, flexShrink: 1 },
  edit: { marginVertical: -10, marginRight: -space.gap },
  fit: { paddingTop: 10, borderTopWidth: 1, borderTopColor: palette.line },
});
