import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EQUIPMENT_CHOICES, type EquipmentChoice } from './filters';
import { FilterChip } from './FilterChip';

interface Props {
  value: EquipmentChoice | null;
  onChange: (value: EquipmentChoice | null) => void;
}

export function EquipmentFilter(props: Props): ReactElement {
  const { t } = useTranslation();

  function labelOf(choice: EquipmentChoice): string {
    if (choice === 'mine') return t('train.filter.mine');
    return choice === 'none' ? t('words.noEquipment') : t(`words.equipment.${choice}`);
  }

  return (
    <FilterChip
      {...props}
      label={t('train.filter.equipment')}
      options={EQUIPMENT_CHOICES}
      labelOf={labelOf}
    />
  );
}
