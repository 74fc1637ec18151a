import { AppText, Column, FormCheckbox, Panel, Row } from '@components';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlateField } from '../MotorcycleIdentityFields';
import { NameField, PhoneField } from './PersonFields';
import { SharedPhoneNotice } from './PersonNotices';
import { PlateNotice } from './PlateNotice';
import { FIRST_MOTORCYCLE, FIRST_PLATE } from './registration';
import { SimilarNames } from './SamePerson';

interface RequiredPanelProps {
  customerId: string;
  /** The field that has the focus when the form opens. */
  focused: string | undefined;
}

/** All that a registration needs, on one small screen. */
export function RequiredPanel({
  customerId,
  focused,
}: RequiredPanelProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Panel>
      <NameField autoFocus={focused === 'name'} next="phone" />
      <Column gap="tiny">
        <Row gap="cards" style={styles.either}>
          <Column style={styles.phone}>
            <PhoneField autoFocus={focused === 'phone'} next={FIRST_PLATE} />
          </Column>
          <Column fill>
            <PlateField
              prefix={FIRST_MOTORCYCLE}
              autoFocus={focused === FIRST_PLATE}
            />
          </Column>
        </Row>
        <AppText variant="caption">
          {t('customers.register.eitherWillDo')}
        </AppText>
      </Column>
      <SimilarNames />
      <SharedPhoneNotice customerId={customerId} />
      <PlateNotice prefix={FIRST_MOTORCYCLE} customerId={customerId} />
      <Column>
        <FormCheckbox name="consent" label={t('customers.register.consent')} />
        <AppText variant="caption">
          {t('customers.register.consentScript')}
        </AppText>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  either: { alignItems: 'flex-start' },
  phone: { flex: 1.35 },
});
