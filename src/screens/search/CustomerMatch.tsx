import { AppText, Column, InitialsAvatar, Panel, UnsentTag } from '@components';
import { nextAppointmentOf } from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import type { Candidate } from '@hooks/search/useCustomerSearch';
import type { PickedCustomer } from '@navigation/types';
import { gaps } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CustomerSummary } from './CustomerSummary';
import { useMarks } from './useMarks';

interface CustomerMatchProps extends Candidate {
  query: string;
  onPick(picked: PickedCustomer): void;
}

export function CustomerMatch({
  query,
  onPick,
  ...candidate
}: CustomerMatchProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const { marks, picked } = useMarks(candidate, query);
  const { customer } = candidate;
  const appointment = nextAppointmentOf(customer, new Date());
  return (
    <Panel onPress={() => onPick(picked)} style={styles.card}>
      <InitialsAvatar name={customer.name} />
      <Column fill gap="tiny">
        <CustomerSummary {...candidate} marks={marks} />
        {customer.lastVisitAt ? (
          <AppText variant="caption">
            {t('search.lastVisit', {
              day: dates.day(customer.lastVisitAt, 'short'),
            })}
          </AppText>
        ) : null}
        {appointment ? (
          <AppText variant="caption" color="actionText">
            {t('search.appointment', {
              time: dates.dayAndTime(appointment, 'brief'),
            })}
          </AppText>
        ) : null}
        <UnsentTag id={customer.id} />
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: gaps.cards },
});
