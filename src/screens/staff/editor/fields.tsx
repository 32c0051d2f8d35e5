import { createContext, type ReactElement, use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  type TextInput,
  useWindowDimensions,
  type ViewProps,
} from 'react-native';
import { sumOf } from '#domain';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextField, type TextFieldProps } from '@/components/TextField';
import type { FieldErrors } from '@/i18n/validation';

/** Changes some fields. A function gets the form as it is by then. */
export type ChangeForm<Form> = (changed: Partial<Form> | ((form: Form) => Partial<Form>)) => void;

export interface FormProps<Form> {
  form: Form;
  change: ChangeForm<Form>;
}

export interface FormStatus {
  /** By dotted path in the item's schema. Empty until a save is refused. */
  errors: FieldErrors;
  /** A new object for each refused save, naming the field to bring into view. */
  refusal: { path: string } | null;
  /** Holds saving back until the upload has ended. */
  duringUpload: (upload: Promise<unknown>) => void;
}

export const FormStatusContext = createContext<FormStatus>({
  errors: {},
  refusal: null,
  duringUpload: () => undefined,
});

function isWithin(path: string, parent: string): boolean {
  return path === parent || path.startsWith(`${parent}.`);
}

export function useFieldError(path: string): string | undefined {
  return use(FormStatusContext).errors[path];
}

export function useHasErrorsWithin(parents: readonly string[]): boolean {
  const paths = Object.keys(use(FormStatusContext).errors);
  return paths.some((path) => parents.some((parent) => isWithin(path, parent)));
}

const CHARACTERS_IN_ROW = { narrow: 32, wide: 56 };
const WIDE_WINDOW = 600;

/** A phone's multiline field grows with its text, and a browser's must be told how tall to be. */
function rowsFor(
  { multiline, value = '' }: TextFieldProps,
  windowWidth: number,
): number | undefined {
  if (!multiline || Platform.OS !== 'web') return undefined;
  const inRow = CHARACTERS_IN_ROW[windowWidth >= WIDE_WINDOW ? 'wide' : 'narrow'];
  return sumOf(value.split('\n'), (line) => 1 + Math.floor(line.length / inRow));
}

type Props = TextFieldProps & { path: string };

/** Shows the error at its `path`, and takes the focus when it is why a save was refused. */
export function FormText({ path, error, autoFocus, ...field }: Props): ReactElement {
  const { errors, refusal } = use(FormStatusContext);
  const { width } = useWindowDimensions();
  const input = useRef<TextInput>(null);
  // Not the input's own `autoFocus`, which a closing sheet would take back.
  useEffect(() => {
    if (autoFocus) input.current?.focus();
  }, [autoFocus]);
  useEffect(() => {
    if (refusal && isWithin(refusal.path, path)) input.current?.focus();
  }, [refusal, path]);
  return (
    <TextField
      ref={input}
      error={error ?? errors[path]}
      numberOfLines={rowsFor(field, width)}
      {...field}
    />
  );
}

export function FormNumber(props: Props): ReactElement {
  return <FormText grow inputMode="decimal" {...props} />;
}

/** A list typed one item on each line. */
export function FormLines(field: Props): ReactElement {
  const { t } = useTranslation();
  const { errors } = use(FormStatusContext);
  const refused = Object.keys(errors).find((path) => path.startsWith(`${field.path}.`));
  const number = Number(refused?.split('.').at(-1)) + 1;
  const error = refused && t('staff.editor.line', { number, problem: errors[refused] });
  return <FormText multiline error={error} {...field} />;
}

/** For a problem with a whole list, which has no field of its own. */
export function ListError({ path }: { path: string }): ReactElement | null {
  const error = useFieldError(path);
  return error ? (
    <Text role="alert" variant="small" tone="danger">
      {error}
    </Text>
  ) : null;
}

/** Fields side by side, which stay level when one shows an error. */
export function FieldRow(props: ViewProps): ReactElement {
  return <Row style={styles.row} {...props} />;
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
