import { AppText, Row } from '@components';
import { phonesOf, type CustomerDifferences } from '@guaya/domain';
import type { Candidate } from '@hooks/search/useCustomerSearch';
import { gaps } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MarkedText } from './MarkedText';
import { MatchMotorcycles } from './MatchMotorcycles';

interface CustomerSummaryProps extends Candidate {
  marks: CustomerDifferences;
}

/** Name, numbers and motorcycles, marked where they match a query or, if only similar, where they differ. */
export function CustomerSummary({
  customer,
  marks,
  isSimilar,
}: CustomerSummaryProps): ReactNode {
  const { t } = useTranslation();
  const kind = isSimilar ? 'difference' : 'match';
  return (
    <>
      <AppText variant="title">
        <MarkedText words={marks.nameWords} kind={kind} />
      </AppText>
      {marks.lacking.length > 0 && (
        <AppText variant="caption" color="dangerText">
          {t('search.lacks', { words: marks.lacking.join(' ') })}
        </AppText>
      )}
      <Row wrap style={styles.numbers}>
        {phonesOf(customer).length > 0 && (
          <AppText variant="caption">
            <MarkedText words={[marks.phone]} kind={kind} />
          </AppText>
        )}
        {customer.documentType && (
          <AppText variant="caption">
            {t(`customers.documentTypes.${customer.documentType}`)}{' '}
            <MarkedText words={[marks.document]} kind={kind} />
          </AppText>
        )}
      </Row>
      <MatchMotorcycles marks={marks} kind={kind} />
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { rowGap: 0, columnGap: gaps.cards },
});
