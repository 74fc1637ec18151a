import { Banner, InputsContext } from '@components';
import { motorcycleName, type PhotoReading } from '@guaya/domain';
import { useFormikContext } from 'formik';
import IdCard from 'lucide-react-native/icons/id-card';
import UserX from 'lucide-react-native/icons/user-x';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAction } from './InlineAction';
import {
  firstBlankField,
  withCardHolder,
  withReading,
  type RegistrationValues,
} from './registration';

/** Replaces what the form holds, and moves to the first field that is still empty. */
function useRefill(): (
  change: (values: RegistrationValues) => RegistrationValues,
) => void {
  const { values, setValues } = useFormikContext<RegistrationValues>();
  const inputs = useContext(InputsContext);

  return change => {
    const changed = change(values);
    setValues(changed);
    inputs.get(firstBlankField(changed) ?? '')?.focus();
  };
}

/** Fills the form from each photo taken since it opened, and sums up what a card gave. */
export function CardNotice({
  reading,
}: {
  reading: PhotoReading | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { values } = useFormikContext<RegistrationValues>();
  const refill = useRefill();
  const [openedWith] = useState(reading);

  const fillFrom = useEffectEvent((photo: PhotoReading) =>
    refill(typed => withReading(typed, photo)),
  );
  useEffect(() => {
    if (reading && reading !== openedWith) {
      fillFrom(reading);
    }
  }, [reading, openedWith]);

  if (!reading?.isCard) {
    return null;
  }
  const { brand = null, model = null, year, color } = reading.motorcycle;
  const facts = [
    motorcycleName({ brand, model }),
    year,
    color,
    values.isCardHolder && values.nationalId,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Banner icon={IdCard} message={t('customers.register.fromCard', { facts })}>
      {values.isCardHolder && (
        <InlineAction
          icon={UserX}
          label={t('customers.register.notTheHolder')}
          onPress={() => refill(typed => withCardHolder(typed, null))}
        />
      )}
    </Banner>
  );
}
