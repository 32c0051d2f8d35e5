import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { RivalEdit } from './rivalEdit';

interface Props {
  edit: RivalEdit<unknown>;
  onCombine: (winner: 'mine' | 'theirs') => void;
  onClose: () => void;
}

export function RivalSheet({ edit, onCombine, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const labels: Partial<Record<string, string>> = t('staff.rival.fields', { returnObjects: true });
  const named = (fields: string[]): { fields: string } => ({
    fields: [...new Set(fields.map((field) => labels[field] ?? labels.other))].join(', '),
  });
  return (
    <Sheet title={t('staff.rival.title')} onClose={onClose}>
      <Text tone="soft">
        {edit.changed.length > 0
          ? t('staff.rival.changed', named(edit.changed))
          : t('staff.rival.caughtUp')}
      </Text>
      {edit.clashing.length > 0 ? (
        <>
          <Banner message={t('staff.rival.clashing', named(edit.clashing))} />
          {(['mine', 'theirs'] as const).map((winner) => (
            <Button
              key={winner}
              kind="secondary"
              label={t(`staff.rival.keep.${winner}`)}
              onPress={() => onCombine(winner)}
            />
          ))}
        </>
      ) : (
        <Button
          label={t(edit.changed.length > 0 ? 'staff.rival.combine' : 'common.keepEditing')}
          onPress={() => onCombine('mine')}
        />
      )}
    </Sheet>
  );
}
