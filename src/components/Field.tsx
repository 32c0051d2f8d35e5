import type { ReactElement, ReactNode } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** The label is only read out, where the layout makes it plain. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  grow?: boolean;
}

/** A control's label above it, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column grow={grow}>
      {!hideLabel && <Text variant="row">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="small" tone="faint">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
