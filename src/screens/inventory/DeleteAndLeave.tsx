import { ActionButton, Confirmation } from '@components';
import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface DeleteAndLeaveProps {
  label: string;
  name: string;
  consequence: string;
  onDelete(): Promise<void>;
}

/** The last button of a record's form. */
export function DeleteAndLeave({
  label,
  name,
  consequence,
  onDelete,
}: DeleteAndLeaveProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { resetForm } = useFormikContext();
  const [isAsking, setAsking] = useState(false);

  async function confirm(): Promise<void> {
    // Otherwise leaving would ask about edits to a record that is gone.
    resetForm();
    await onDelete();
    setAsking(false);
    navigation.goBack();
  }

  return (
    <>
      <ActionButton
        needsConnection
        look="dangerOutline"
        icon={Trash}
        label={label}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirmation
          icon={Trash}
          title={t('inventory.deleteTitle', { name })}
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
