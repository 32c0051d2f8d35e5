import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GrantReply, type GrantRequest, grantRequestSchema } from '#domain';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChooseOne } from '@/components/Choose';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { type FieldErrors, fieldErrors, readNumber } from '@/i18n/validation';
import { ApiError } from '@/services/api/apiError';
import { sendGrant } from '@/services/api/staff';
import { showPeriodEnd } from '../paywall/wording';

const PRESET_DAYS = [7, 30, 90, 365];

/** Null when no member has the address. */
function grantIfKnown(grant: GrantRequest): Promise<GrantReply | null> {
  return sendGrant(grant).catch((failure: unknown) => {
    if (failure instanceof ApiError && failure.code === 'unknownMember') return null;
    throw failure;
  });
}

export function GrantScreen(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useProfile();
  const { busy, run } = useAction();
  const params = useLocalSearchParams<{ email?: string }>();
  const [email, setEmail] = useState(params.email ?? '');
  const [days, setDays] = useState('30');
  const [errors, setErrors] = useState<FieldErrors>({});
  const [granted, setGranted] = useState<GrantReply | null>(null);
  const endsAt = granted && showPeriodEnd(granted.entitlement, timeZone);

  async function submit(): Promise<void> {
    const { data, error } = grantRequestSchema.safeParse({ email, days: readNumber(days) });
    setErrors(fieldErrors(error));
    setGranted(null);
    if (!data) return;
    const reply = await grantIfKnown(data);
    setGranted(reply);
    if (reply) setEmail('');
    else setErrors({ email: t('staff.grant.unknownMember') });
  }

  return (
    <Screen
      title={t('staff.grant.title')}
      backTo="/staff"
      footer={
        <Button label={t('staff.grant.title')} busy={busy} onPress={() => void run(submit)} />
      }
    >
      <Text tone="soft">{t('staff.grant.intro')}</Text>
      {!!endsAt && (
        <Banner
          tone="done"
          glyph={CircleCheck}
          message={t(
            granted.entitlement.renews ? 'staff.grant.grantedRenewing' : 'staff.grant.granted',
            {
              email: granted.user.email,
              date: endsAt,
            },
          )}
        />
      )}
      <TextField
        label={t('staff.grant.email')}
        value={email}
        onChangeText={setEmail}
        error={errors.email}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        label={t('staff.grant.days')}
        value={days}
        onChangeText={setDays}
        error={errors.days}
        inputMode="numeric"
      />
      <ChooseOne
        hideLabel
        label={t('staff.grant.presets')}
        options={PRESET_DAYS}
        labelOf={(count) => t('staff.grant.preset', { count })}
        value={readNumber(days)}
        onChange={(count) => setDays(String(count))}
      />
    </Screen>
  );
}
