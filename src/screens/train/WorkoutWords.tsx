import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';

const TERMS = ['rep', 'set', 'circuit', 'intervals', 'effort', 'tooHard'] as const;

/** What someone who has never trained needs in order to read a workout. */
export function WorkoutWords({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('train.words.title')} onClose={onClose}>
      {TERMS.map((term) => (
        <ListRow
          key={term}
          title={t(`train.words.${term}.name`)}
          detail={t(`train.words.${term}.meaning`)}
        />
      ))}
    </Sheet>
  );
}
