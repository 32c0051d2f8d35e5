import {
  type CalendarDate,
  type FoodRestrictions,
  localDate,
  type Profile,
  SOLE_RECORD_ID,
} from '#domain';
import { useClockStore } from '@/stores/clock';
import { shared } from './shared';
import { useRecord } from './useRecords';

export const STARTING_PROFILE: Profile = {
  goal: 'generalFitness',
  level: 'beginner',
  location: 'home',
  equipment: [],
  householdSize: 1,
  units: 'metric',
  reminderTime: null,
  timeZone: deviceTimeZone(),
  targetWeightKg: null,
  sex: null,
  birthYear: null,
  heightCm: null,
  activity: null,
  pregnantOrBreastfeeding: false,
};

const NO_RESTRICTIONS: FoodRestrictions = { dietPref: 'none', allergens: [] };

const dateAt = shared(localDate);

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function useHasProfile(): boolean {
  return useRecord('profile', SOLE_RECORD_ID) !== undefined;
}

export function useProfile(): Profile {
  return useRecord('profile', SOLE_RECORD_ID) ?? STARTING_PROFILE;
}

export function useFoodRestrictions(): FoodRestrictions {
  return useRecord('foodRestrictions', SOLE_RECORD_ID) ?? NO_RESTRICTIONS;
}

/** Today in the member's time zone. It turns over at midnight while the app is open. */
export function useToday(): CalendarDate {
  const { timeZone } = useProfile();
  return useClockStore(({ now }) => dateAt(now, timeZone));
}
