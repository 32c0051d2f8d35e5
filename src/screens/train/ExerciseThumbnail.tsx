import type { ReactElement } from 'react';
import type { Exercise } from '#domain';
import { Picture } from '@/components/Picture';
import { useIsCramped } from '@/components/useIsCramped';
import { pictureUrl } from '@/services/api/mediaUrl';

interface Props {
  exercise: Pick<Exercise, 'posterKey'> | undefined;
  size: number;
}

/** Leads a row that is full of figures, and gives way to them when room is short. */
export function ExerciseThumbnail({ exercise, size }: Props): ReactElement | null {
  if (useIsCramped()) return null;
  return <Picture size={size} source={pictureUrl(exercise?.posterKey ?? null, 'small')} />;
}
