import { useConnectionStore } from '@/stores/connection';

export function useOnline(): boolean {
  return useConnectionStore((state) => state.online);
}
