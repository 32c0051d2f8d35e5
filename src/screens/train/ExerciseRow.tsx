import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise, Listed } from '#domain';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { Poster } from './Poster';
import { showEquipment, showMuscles } from './wording';

interface Props {
  exercise: Listed<Exercise>;
  onPress: () => void;
  overline?: string;
  trailing?: ReactNode;
}

export function LockedTag(): ReactElement {
  const { t } = useTranslation();
  return <Tag status tone="soft" glyph={Lock} label={t('common.locked')} />;
}

export function ExerciseRow({ exercise, trailing, ...row }: Props): ReactElement {
  return (
    <ListRow
      {...row}
      title={exercise.name}
      detail={`${showMuscles(exercise.muscles.slice(0, 2))} · ${showEquipment(exercise.equipment)}`}
      leading={<Poster size={60} exercise={exercise} />}
      trailing={exercise.locked ? <LockedTag /> : trailing}
    />
  );
}
