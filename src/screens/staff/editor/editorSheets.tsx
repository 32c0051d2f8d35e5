import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useContent } from '@/hooks/useContent';

interface Closable {
  onClose: () => void;
}

interface ActionsProps extends Closable {
  onDuplicate: () => void;
  onDiscard?: () => void;
  onWithdraw?: () => void;
}

export function ActionsSheet({
  onClose,
  onDuplicate,
  onDiscard,
  onWithdraw,
}: ActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('staff.editor.more')} onClose={onClose}>
      <ListRow
        glyph={Copy}
        title={t('staff.editor.duplicate')}
        detail={t('staff.editor.duplicateDetail')}
        trailing={null}
        onPress={onDuplicate}
      />
      {onWithdraw && (
        <ListRow
          glyph={EyeOff}
          title={t('staff.editor.withdraw')}
          detail={t('staff.editor.withdrawDetail')}
          trailing={null}
          onPress={onWithdraw}
        />
      )}
      {onDiscard && (
        <ListRow
          glyph={Trash}
          tone="danger"
          title={t('staff.editor.discard')}
          trailing={null}
          onPress={onDiscard}
        />
      )}
    </Sheet>
  );
}

export function ProblemsSheet({
  problems,
  onClose,
}: Closable & { problems: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('staff.editor.problemsTitle')} onClose={onClose}>
      <Text tone="soft">{t('staff.editor.problemsIntro')}</Text>
      {problems.map((problem, index) => (
        <Banner key={index} glyph={CircleAlert} message={problem} />
      ))}
      <Button label={t('common.keepEditing')} onPress={onClose} />
    </Sheet>
  );
}

export function ReplacementSheet({
  onReplace,
  onClose,
}: Closable & { onReplace: (planId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const plans = useContent('plans').items;
  return (
    <Sheet title={t('staff.plan.replaceTitle')} onClose={onClose}>
      <Text tone="soft">{t('staff.plan.replaceIntro')}</Text>
      {plans.map(({ id, title }) => (
        <Button
          key={id}
          kind="secondary"
          label={t('staff.plan.replace', { title })}
          onPress={() => onReplace(id)}
        />
      ))}
    </Sheet>
  );
}
