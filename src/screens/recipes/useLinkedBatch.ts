import { useLocalSearchParams } from 'expo-router';
import { useProfile } from '@/hooks/useProfile';
import { type Batch, type BatchParams, readBatch } from './batch';

/** The batch that the route asks for, which is a slot's when the member came from their plan. */
export function useLinkedBatch(): Batch {
  return readBatch(useLocalSearchParams<BatchParams>(), useProfile().householdSize);
}
