import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Listed, Recipe } from '#domain';
import { Icon } from '@/components/Icon';
import { Picture } from '@/components/Picture';
import { palette, radii, space } from '@/constants/theme';
import { pictureUrl } from '@/services/api/mediaUrl';

interface Props {
  recipe: Listed<Recipe> | undefined;
  /** Gives the size. */
  style: StyleProp<ViewStyle>;
  /** Marks laid over the picture. */
  children?: ReactNode;
}

export function DishPicture({ recipe, style, children }: Props): ReactElement {
  return (
    <View style={[styles.plate, style]}>
      {/* Shows until the picture loads, and for a recipe that has none. */}
      <Icon glyph={Utensils} tone="outline" />
      <Picture source={pictureUrl(recipe?.imageKey ?? null, 'small')} style={styles.picture} />
      {recipe?.locked && (
        <View style={styles.lock}>
          <Icon glyph={Lock} tone="text" size={12} />
        </View>
      )}
      {children}
    </View>
  );
}

/** Stands where an empty slot's picture would. */
export function EmptyPlate({ style }: Pick<Props, 'style'>): ReactElement {
  return (
    <View style={[styles.empty, style]}>
      <Icon glyph={Plus} tone="action" />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: palette.inset,
  },
  picture: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
  lock: {
    position: 'absolute',
    top: space.tight,
    right: space.tight,
    padding: space.tight,
    borderRadius: radii.pill,
    backgroundColor: palette.page,
  },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
});
