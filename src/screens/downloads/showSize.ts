import { roundTo } from '#domain';
import { t } from '@/i18n';
import { showNumber } from '@/i18n/format';

export function showSize(bytes: number): string {
  return t('downloads.megabytes', { value: showNumber(roundTo(bytes / 1e6, 1)) });
}
