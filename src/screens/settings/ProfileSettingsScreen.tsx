import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountUpdateSchema, profileSchema, SOLE_RECORD_ID } from '#domain';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { useAccount } from '@/hooks/useAccount';
import { deviceTimeZone, useProfile } from '@/hooks/useProfile';
import { fieldErrors } from '@/i18n/validation';
import { renameAccount } from '@/services/api/account';
import { saveRecord } from '@/stores/records';
import { updateAccount } from '@/stores/session';
import { UnitsQuestion } from '../profile/questions';
import { SettingsForm } from './SettingsForm';
import { readTimeZone } from './timeZoneText';
import { useAnswers } from './useAnswers';

export function ProfileSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const name = useAnswers({ displayName: useAccount().user.displayName });
  const saved = useProfile();
  const profile = useAnswers(saved);
  const [isChecked, setIsChecked] = useState(false);
  const deviceZone = deviceTimeZone();
  const typedZone = profile.answers.timeZone;
  const isKnownZone = typedZone === saved.timeZone || typedZone === deviceZone;
  const changedProfile = {
    ...profile.answers,
    timeZone: isKnownZone ? typedZone : readTimeZone(typedZone),
  };
  const errors = {
    ...fieldErrors(accountUpdateSchema.safeParse(name.answers).error),
    ...fieldErrors(profileSchema.safeParse(changedProfile).error),
  };
  const shownErrors = isChecked ? errors : {};

  function check(): boolean {
    setIsChecked(true);
    return Object.keys(errors).length === 0;
  }

  // The name goes last, as only it needs the network.
  async function save(): Promise<void> {
    if (profile.isChanged) await saveRecord('profile', SOLE_RECORD_ID, changedProfile);
    if (name.isChanged) await updateAccount(await renameAccount(name.answers.displayName));
  }

  return (
    <SettingsForm
      title={t('settings.profile.title')}
      isChanged={name.isChanged || profile.isChanged}
      check={check}
      onSave={save}
    >
      <TextField
        label={t('settings.profile.name')}
        hint={t('settings.profile.nameHint')}
        error={shownErrors.displayName}
        autoComplete="name"
        value={name.answers.displayName}
        onChangeText={(displayName) => name.onChange({ displayName })}
      />
      <UnitsQuestion answers={profile.answers} onChange={profile.onChange} />
      <TextField
        label={t('settings.profile.timeZone')}
        hint={t('settings.profile.timeZoneHint')}
        error={shownErrors.timeZone}
        autoCapitalize="none"
        autoCorrect={false}
        value={profile.answers.timeZone}
        onChangeText={(timeZone) => profile.onChange({ timeZone })}
      />
      {changedProfile.timeZone !== deviceZone && (
        <Button
          kind="secondary"
          label={t('settings.profile.useDeviceZone', { zone: deviceZone })}
          onPress={() => profile.onChange({ timeZone: deviceZone })}
        />
      )}
    </SettingsForm>
  );
}
