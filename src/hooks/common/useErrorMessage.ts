import type { ErrorInfo } from '@services/ApiError';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Words an error from its code, in the user's language. */
export function useErrorMessage(): (error: ErrorInfo) => string {
  const { t } = useTranslation();
  return useCallback(
    ({ code, details }) => t(`errors.${code}`, { replace: details }),
    [t],
  );
}
