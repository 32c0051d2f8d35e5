import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Exercise } from '#domain';
import { Picture } from '@/components/Picture';
import { pictureUrl } from '@/services/api/mediaUrl';

const LARGEST_SMALL_SIZE = 68;

interface Props {
  exercise: Pick<Exercise, 'posterKey'> | undefined;
  /** A square of this side; otherwise `style` gives the size. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** An exercise's still, or a plain figure where staff have given it none. */
export function Poster({ exercise, size, style }: Props): ReactElement {
  const version = size && size <= LARGEST_SMALL_SIZE ? 'small' : 'full';
  const source = pictureUrl(exercise?.posterKey ?? null, version);
  return <Picture {...{ source, size, style }} blank={PersonStanding} />;
}
