import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { StaffSummary } from '#domain';
import { useOnline } from '@/hooks/useOnline';
import { fetchStaffSummary } from '@/services/api/staff';

const POLL_MS = 30_000;

/** Null while the server hasn't answered, so that no stale count is shown as current. */
export function useStaffSummary(): StaffSummary | null {
  const [summary, setSummary] = useState<StaffSummary | null>(null);
  const focused = useIsFocused();
  const online = useOnline();
  useEffect(() => {
    if (!focused) return undefined;
    const refresh = (): void => void fetchStaffSummary().then(setSummary, () => setSummary(null));
    refresh();
    const timer = setInterval(refresh, POLL_MS);
    return () => clearInterval(timer);
  }, [focused, online]);
  return summary;
}
