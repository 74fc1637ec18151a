import { formatNationalId, type IdentityDocument } from '@guaya/domain';
import { useTranslation } from 'react-i18next';

/** `CC 1.020.304.050`, or null for a customer who gave none. */
export function useDocumentLabel(): (held: IdentityDocument) => string | null {
  const { t } = useTranslation();
  return held =>
    held.documentType &&
    `${t(`customers.documentTypes.${held.documentType}`)} ${formatNationalId(held)}`;
}
