import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Carrot from 'lucide-react-native/icons/carrot';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import Inbox from 'lucide-react-native/icons/inbox';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, coachWeekFor, type ContentKind, DAYS_PER_WEEK } from '#domain';
import { Card } from '@/components/Card';
import type { Glyph } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { UnreadDot } from '@/components/UnreadDot';
import { useContent } from '@/hooks/useContent';
import { useMealLibrary } from '@/hooks/useMealWeek';
import { useToday } from '@/hooks/useProfile';
import { SyncNotice } from '../shell/SyncNotice';
import { useStaffSummary } from './useStaffSummary';

interface ContentRowProps {
  kind: ContentKind;
  glyph: Glyph;
  /** In place of how many are published. */
  detail?: string;
}

function ContentRow({ kind, glyph, detail }: ContentRowProps): ReactElement {
  const { t } = useTranslation();
  const count = useContent(kind).items.length;
  return (
    <ListRow
      glyph={glyph}
      title={t(`staff.kinds.${kind}.many`)}
      detail={detail ?? t('staff.home.published', { count })}
      onPress={() => router.push(`/staff/${kind}`)}
    />
  );
}

export function StaffHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const summary = useStaffSummary();
  const next = coachWeekFor(addDays(useToday(), DAYS_PER_WEEK), useMealLibrary());
  const nextWeek =
    next && t(`staff.home.${next.rotation ? 'nextInRotation' : 'next'}`, { title: next.title });
  return (
    <Screen title={t('staff.home.title')} backTo="/settings">
      <SyncNotice />
      <Section title={t('staff.home.members')}>
        <Card>
          <ListRow
            glyph={Inbox}
            title={t('staff.inbox.title')}
            detail={summary ? t('staff.home.unread', { count: summary.unreadThreads }) : ''}
            trailing={summary?.unreadThreads ? <UnreadDot /> : undefined}
            onPress={() => router.push('/staff/support')}
          />
          <ListRow
            glyph={Flag}
            title={t('staff.reports.title')}
            detail={summary ? t('staff.home.toReview', { count: summary.postsToReview }) : ''}
            trailing={summary?.postsToReview ? <UnreadDot /> : undefined}
            onPress={() => router.push('/staff/reports')}
          />
          <ListRow
            glyph={Gift}
            title={t('staff.grant.title')}
            detail={t('staff.grant.detail')}
            onPress={() => router.push('/staff/access')}
          />
        </Card>
      </Section>
      <Section title={t('staff.home.meals')}>
        <Card>
          <ContentRow kind="meal-plans" glyph={CalendarDays} detail={nextWeek ?? undefined} />
          <ContentRow kind="recipes" glyph={CookingPot} />
          <ContentRow kind="foods" glyph={Carrot} />
        </Card>
      </Section>
      <Section title={t('staff.home.training')}>
        <Card>
          <ContentRow kind="plans" glyph={ClipboardList} />
          <ContentRow kind="workouts" glyph={Dumbbell} />
          <ContentRow kind="exercises" glyph={PersonStanding} />
        </Card>
      </Section>
    </Screen>
  );
}
