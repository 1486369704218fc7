import type { ParseKeys } from 'i18next';
import { useCallback } from 'react';

import { ApiError } from '@/api/ApiError';
import { useServices } from '@/platform/ServicesContext';

const MESSAGE_KEY_BY_CODE: Partial<Record<string, ParseKeys>> = {
  unreachable: 'auth.error.unreachable',
  timeout: 'auth.error.unreachable',
  unavailable: 'auth.error.unexpected',
  session_expired: 'auth.signIn.expiredTitle',
  invalid_credentials: 'auth.error.invalidCredentials',
  rate_limited: 'auth.error.rateLimited',
  invalid: 'auth.error.invalid',
  invalid_code: 'auth.error.invalidCode',
  wrong_password: 'auth.error.wrongPassword',
  email_taken: 'auth.error.emailTaken',
  already_invited: 'auth.error.alreadyInvited',
  partner_name_taken: 'auth.error.partnerNameTaken',
  last_admin: 'auth.error.lastAdmin',
  forbidden: 'auth.error.forbidden',
  not_found: 'auth.error.notFound',
};

/** Returns a function that maps an error to its i18n key, and reports an unexpected one. */
export function useRequestErrorKey(operation: string): (error: unknown) => ParseKeys {
  const { reporter } = useServices();
  return useCallback(
    (error) => {
      const messageKey = error instanceof ApiError ? MESSAGE_KEY_BY_CODE[error.code] : undefined;
      if (!messageKey) reporter.recordError(error, operation);
      return messageKey ?? 'auth.error.unexpected';
    },
    [reporter, operation],
  );
}
