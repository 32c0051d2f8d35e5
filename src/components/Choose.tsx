import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { Row } from './Layout';

export interface OptionsProps<Value> {
  options: readonly Value[];
  labelOf: (option: Value) => string;
}

interface OneProps<Value> extends FieldProps, OptionsProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChooseOne<Value extends string | number>({
  options,
  labelOf,
  value,
  onChange,
  ...field
}: OneProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={labelOf(option)}
            chosen={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface ManyProps<Value> extends FieldProps, OptionsProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function ChooseMany<Value extends string | number>({
  options,
  labelOf,
  values,
  onChange,
  ...field
}: ManyProps<Value>): ReactElement {
  function toggle(option: Value): void {
    const others = values.filter((value) => value !== option);
    onChange(values.includes(option) ? others : [...others, option]);
  }

  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option}
            label={labelOf(option)}
            chosen={values.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </Row>
    </Field>
  );
}
