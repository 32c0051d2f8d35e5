import type { ReactElement } from 'react';
import type { Exercise } from '#domain';
import { useIsCramped } from '@/components/useIsCramped';
import { Poster } from './Poster';

interface Props {
  exercise: Pick<Exercise, 'posterKey'> | undefined;
  size: number;
}

/** Leads a row that is full of figures, and gives way to them when room is short. */
export function ExerciseThumbnail({ exercise, size }: Props): ReactElement | null {
  if (useIsCramped()) return null;
  return <Poster size={size} exercise={exercise} />;
}
