import { ZodError } from '#domain';
import { t } from '@/i18n';
import { fieldErrors } from '@/i18n/validation';
import { ApiError } from '@/services/api/apiError';
import { StoreUnreachable } from '@/services/billing/billing';
import { StorageFailed } from '@/services/storage/folder';

/** What to tell the member about a failed save or request. */
export function failureMessage(failure: unknown): string {
  if (failure instanceof ApiError) {
    if (failure.code === 'offline' || failure.code === 'timeout')
      return t(`errors.${failure.code}`);
    return (failure.status ?? 0) >= 500 ? t('errors.server') : failure.message;
  }
  if (failure instanceof ZodError) return Object.values(fieldErrors(failure)).join(' ');
  if (failure instanceof StorageFailed) return t('errors.storage');
  if (failure instanceof StoreUnreachable) return t('errors.storeUnreachable');
  return t('errors.unexpected');
}

/** True for a fault in the app, as against bad input, no signal or a full device. */
export function isUnexpected(failure: unknown): boolean {
  return failureMessage(failure) === t('errors.unexpected');
}
