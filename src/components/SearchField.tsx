import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      hideLabel
      placeholder={props.label}
      maxLength={80}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon glyph={Search} size={18} />}
      trailing={
        props.value !== '' && (
          <IconButton
            glyph={X}
            tone="soft"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
            style={styles.clear}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -space.small } });
