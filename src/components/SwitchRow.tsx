import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii } from '@/constants/theme';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes a larger target than the platform's own. */
export function SwitchRow({ title, detail, value, onChange }: Props): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={title}
      detail={detail}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: palette.outline },
  on: { alignItems: 'flex-end', backgroundColor: palette.action },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: palette.text },
});
