import { useLocalSearchParams } from 'expo-router';
import { type CalendarDate, dateSchema, daysBetween } from '#domain';
import { useToday } from '@/hooks/useProfile';

const FURTHEST_DAYS = 36_500;

/** The date in the route's parameter, or today where it is missing or makes no sense. */
export function useDateParam(name: string): CalendarDate {
  const today = useToday();
  const { data: date } = dateSchema.safeParse(useLocalSearchParams()[name]);
  return date && Math.abs(daysBetween(today, date)) <= FURTHEST_DAYS ? date : today;
}
