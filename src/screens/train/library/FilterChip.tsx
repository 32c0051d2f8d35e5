import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ChooseOne, type OptionsProps } from '@/components/Choose';
import { Sheet } from '@/components/Sheet';

const ALL = 'all';

interface Props<Value> extends OptionsProps<Value> {
  label: string;
  /** Null when it filters nothing. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A chip that shows one filter's choice, and opens a sheet of its options. */
export function FilterChip<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  function choose(option: Value | typeof ALL): void {
    setOpen(false);
    onChange(option === ALL ? null : option);
  }

  return (
    <>
      <Chip
        role="button"
        glyph={ListFilter}
        label={value === null ? label : labelOf(value)}
        chosen={value !== null}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <ChooseOne<Value | typeof ALL>
            hideLabel
            label={label}
            options={[ALL, ...options]}
            labelOf={(option) => (option === ALL ? t('common.all') : labelOf(option))}
            value={value ?? ALL}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}
