import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCATIONS, QUICK_WORKOUT_MIN } from '#domain';
import { Segments } from '@/components/Segments';
import { SwitchRow } from '@/components/SwitchRow';
import type { Session } from './useSession';

/** Where the member is today, and how long they have. */
export function SessionOptions({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { fitted, choices, location, change } = session;
  const short = choices.short ?? false;
  return (
    <>
      <Segments
        label={t('train.workout.place')}
        options={LOCATIONS}
        labelOf={(place) => t(`train.workout.${place}`)}
        value={location}
        onChange={(place) => change({ location: place })}
      />
      {(short || fitted.durationMin > QUICK_WORKOUT_MIN) && (
        <SwitchRow
          title={t('train.workout.short')}
          detail={t(session.dueIn ? 'train.workout.shortCounts' : 'train.workout.shortHint')}
          value={short}
          onChange={(value) => change({ short: value })}
        />
      )}
    </>
  );
}
