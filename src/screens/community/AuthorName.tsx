import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountUpdateSchema, isStartingName } from '#domain';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { fieldErrors } from '@/i18n/validation';
import { renameAccount } from '@/services/api/account';
import { updateAccount } from '@/stores/session';

function NameSheet({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { busy, run } = useAction();
  const [displayName, setDisplayName] = useState(name);
  const [isChecked, setIsChecked] = useState(false);
  const error = fieldErrors(accountUpdateSchema.safeParse({ displayName }).error).displayName;

  async function save(): Promise<void> {
    setIsChecked(true);
    if (error) return;
    if (await run(() => renameAccount(displayName).then(updateAccount))) onClose();
  }

  return (
    <Sheet title={t('community.nameTitle')} onClose={onClose}>
      <TextField
        autoFocus
        label={t('settings.profile.name')}
        hint={t('community.nameHint')}
        error={isChecked ? error : undefined}
        autoComplete="name"
        value={displayName}
        onChangeText={setDisplayName}
        onSubmitEditing={() => void save()}
      />
      <Button label={t('common.save')} busy={busy} onPress={() => void save()} />
    </Sheet>
  );
}

/** The name that a post or comment will carry, which can be changed without leaving the draft. */
export function AuthorName(): ReactElement {
  const { t } = useTranslation();
  const { displayName: name } = useAccount().user;
  const [isOpen, setIsOpen] = useState(false);
  const isChosen = !isStartingName(name);
  return (
    <>
      <Banner
        tone={isChosen ? 'soft' : 'action'}
        glyph={UserRound}
        message={t('community.postingAs', { name })}
        action={{
          label: t(isChosen ? 'community.changeName' : 'community.chooseName'),
          onPress: () => setIsOpen(true),
        }}
      />
      {isOpen && <NameSheet name={isChosen ? name : ''} onClose={() => setIsOpen(false)} />}
    </>
  );
}
