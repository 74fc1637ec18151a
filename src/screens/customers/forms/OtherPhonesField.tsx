import { Column, FormText, IconButton, Row, useFormField } from '@components';
import { MAX_OTHER_PHONES } from '@guaya/domain';
import { gaps, textStyles } from '@theme';
import { FieldArray } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InlineAction } from './InlineAction';

export function OtherPhonesField(): ReactNode {
  const { t } = useTranslation();
  const phones = useFormField<string[]>('otherPhones').value;
  const hasRoom = phones.length < MAX_OTHER_PHONES && !phones.includes('');

  return (
    <FieldArray name="otherPhones">
      {({ push, remove }) => (
        <>
          {phones.map((phone, index) => {
            const label = t('customers.form.nthPhone', { number: index + 2 });
            return (
              <Row key={index}>
                <Column fill>
                  <FormText
                    name={`otherPhones.${index}`}
                    kind="phone"
                    autoFocus={phone === ''}
                    label={label}
                  />
                </Column>
                <IconButton
                  icon={X}
                  label={t('customers.form.removeField', { label })}
                  onPress={() => remove(index)}
                  style={styles.remove}
                />
              </Row>
            );
          })}
          {hasRoom && (
            <InlineAction
              icon={Plus}
              label={t('customers.form.addPhone')}
              onPress={() => push('')}
            />
          )}
        </>
      )}
    </FieldArray>
  );
}

const styles = StyleSheet.create({
  // Level with the input, under its label and over any error.
  remove: {
    alignSelf: 'flex-start',
    marginTop: textStyles.label.lineHeight + gaps.tiny + 2,
  },
});
