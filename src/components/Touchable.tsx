import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Browsers press only buttons with the space bar, and checkboxes and radios need it too. */
function spaceBarProps(onPress: (() => void) | undefined): object {
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress?.();
    },
  };
}

/** Anything that can be tapped: it has a role, and shows that it is pressed. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const needsSpaceBar = Platform.OS === 'web' && role !== 'button' && !disabled;
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(needsSpaceBar && spaceBarProps(onPress))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
