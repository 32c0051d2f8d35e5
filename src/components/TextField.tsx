import {
  type ComponentType,
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { inter, palette, radii, space, textGrowth } from '@/constants/theme';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';

export type InputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** A phone's bottom sheet follows the keyboard only when its own input is used. */
export const InputContext = createContext<{ Input: InputComponent }>({ Input: TextInput });

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  unit?: string;
  /** A multiline field that starts low, as in a message bar. */
  compact?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  grow,
  unit,
  compact,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { Input } = use(InputContext);
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} grow={grow}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.refused]}>
        {leading}
        <Input
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={palette.faint}
          selectionColor={palette.action}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={textGrowth.text}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && [styles.multiline, compact && styles.compact]]}
          {...input}
        />
        {!!unit && (
          <Text tone="soft" maxFontSizeMultiplier={textGrowth.control}>
            {unit}
          </Text>
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.gap,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.action },
  refused: { borderColor: palette.danger },
  // Safari zooms the page when a field under 16 px takes focus.
  input: {
    ...inter('400'),
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontSize: 16,
    color: palette.text,
    // The box around it shows the focus. Browsers ignore the width of an `auto` outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: space.gap, textAlignVertical: 'top' },
  compact: { minHeight: 48, maxHeight: 140 },
});
