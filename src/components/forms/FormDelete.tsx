import { useFormikContext } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../buttons/ActionButton';
import { Confirmation } from '../modals/Confirmation';

interface FormDeleteProps {
  label: string;
  consequence: string;
  onDelete(): Promise<unknown>;
  onDeleted(): void;
}

/** Deletes what the enclosing form edits, after asking. */
export function FormDelete({
  label,
  consequence,
  onDelete,
  onDeleted,
}: FormDeleteProps): ReactNode {
  const { t } = useTranslation();
  const { resetForm } = useFormikContext();
  const [isAsking, setAsking] = useState(false);

  async function confirm(): Promise<void> {
    // Otherwise leaving would ask about edits to what no longer exists.
    resetForm();
    await onDelete();
    setAsking(false);
    onDeleted();
  }

  return (
    <>
      <ActionButton
        look="dangerOutline"
        icon={Trash}
        label={label}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirmation
          icon={Trash}
          title={label}
          consequence={consequence}
          confirm={{
            label: t('common.delete'),
            look: 'danger',
            onPress: confirm,
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
