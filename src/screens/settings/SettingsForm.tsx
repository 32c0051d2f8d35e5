import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { goBack, Screen } from '@/components/Screen';
import { showToast } from '@/components/toast';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

const SETTINGS = '/settings';

interface Props {
  title: string;
  isChanged: boolean;
  /** Shows the fields' errors, and tells whether there are none. */
  check?: () => boolean;
  onSave: () => Promise<void>;
  /** In place of "Saved". */
  savedMessage?: string;
  children: ReactNode;
}

export function SettingsForm({
  title,
  isChanged,
  check,
  onSave,
  savedMessage,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { busy, run } = useAction();
  const release = useLeaveGuard(isChanged);

  async function save(): Promise<void> {
    if (isChanged && (check?.() === false || !(await run(onSave)))) return;
    showToast(savedMessage ?? t('common.saved'));
    release();
    goBack(SETTINGS);
  }

  return (
    <Screen
      title={title}
      backTo={SETTINGS}
      footer={<Button label={t('common.save')} busy={busy} onPress={() => void save()} />}
    >
      <Column gap={space.wide}>{children}</Column>
    </Screen>
  );
}
