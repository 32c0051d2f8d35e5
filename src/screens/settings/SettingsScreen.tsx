import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileDown from 'lucide-react-native/icons/file-down';
import Flame from 'lucide-react-native/icons/flame';
import LogOut from 'lucide-react-native/icons/log-out';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useAccount, useEntitlement } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useFoodRestrictions, useProfile, useToday } from '@/hooks/useProfile';
import { VoiceSettings } from '../player/VoiceSettings';
import { SyncNotice } from '../shell/SyncNotice';
import { SupportRow } from '../support/SupportRow';
import { deleteMyAccount, exportMyData, signOutWithCare } from './accountActions';
import { ReminderRow } from './ReminderRow';

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Section title={title}>
      <Card>{children}</Card>
    </Section>
  );
}

function LinkRow({ to, ...row }: ComponentProps<typeof ListRow> & { to: string }): ReactElement {
  return <ListRow {...row} onPress={() => router.push(to)} />;
}

function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount().user;
  const today = useToday();
  const exporting = useAction();
  const leaving = useAction();
  return (
    <>
      <ListRow
        glyph={FileDown}
        title={t('settings.export.title')}
        detail={t(exporting.busy ? 'settings.export.busy' : 'settings.export.detail')}
        trailing={null}
        onPress={() => void exporting.run(() => exportMyData(today))}
      />
      <ListRow
        glyph={LogOut}
        title={t('settings.signOut.title')}
        detail={email ?? undefined}
        trailing={null}
        onPress={() => void leaving.run(signOutWithCare)}
      />
      <ListRow
        glyph={Trash}
        tone="danger"
        title={t('settings.delete.title')}
        trailing={null}
        onPress={() => void leaving.run(deleteMyAccount)}
      />
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { status } = useEntitlement();
  const { goal, level, location, units } = useProfile();
  const { dietPref, allergens } = useFoodRestrictions();
  const identity = [user.displayName, t(`words.units.${units}`)];
  const training = [
    t(`words.goal.${goal}`),
    t(`words.level.${level}`),
    t(`words.location.${location}`),
  ];
  const avoided = allergens.map((allergen) => t(`words.allergen.${allergen}`)).join(', ');
  const diet = t(`words.diet.${dietPref}`);
  const avoids = t('settings.avoids', { avoided });
  const food = dietPref === 'none' ? avoids : `${diet} · ${avoids}`;
  return (
    <Screen title={t('common.settings')} backTo="/">
      <SyncNotice />
      {user.role === 'staff' && (
        <Card>
          <LinkRow
            to="/staff"
            glyph={ShieldCheck}
            title={t('settings.staff.title')}
            detail={t('settings.staff.detail')}
          />
        </Card>
      )}
      <Group title={t('settings.sections.you')}>
        <LinkRow
          to="/settings/profile"
          glyph={User}
          title={t('settings.profile.title')}
          detail={identity.join(' · ')}
        />
        <LinkRow
          to="/settings/training"
          glyph={Dumbbell}
          title={t('settings.training')}
          detail={training.join(' · ')}
        />
        <LinkRow
          to="/settings/food"
          glyph={Utensils}
          title={t('settings.food')}
          detail={avoided ? food : diet}
        />
        <LinkRow to="/settings/body" glyph={Ruler} title={t('settings.body.title')} />
        <LinkRow to="/nutrition" glyph={Flame} title={t('settings.nutrition')} />
      </Group>
      <Group title={t('settings.sections.workouts')}>
        <ReminderRow />
        <LinkRow to="/downloads" glyph={Download} title={t('downloads.title')} />
        <VoiceSettings />
      </Group>
      <Group title={t('settings.sections.membership')}>
        <LinkRow
          to="/subscription"
          glyph={CreditCard}
          title={t('subscription.title')}
          detail={user.role === 'staff' ? undefined : t(`subscription.status.${status}`)}
        />
        {user.role !== 'staff' && <SupportRow />}
      </Group>
      <Group title={t('settings.sections.account')}>
        <AccountRows />
      </Group>
    </Screen>
  );
}
