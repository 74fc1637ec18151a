import {
  AppText,
  Column,
  InitialsAvatar,
  Panel,
  PlateBadge,
  Row,
  UnsentTag,
} from '@components';
import {
  marksFor,
  motorcycleName,
  type Customer,
  type CustomerMotorcycle,
  type Marked,
} from '@guaya/domain';
import type { PickedCustomer } from '@navigation/types';
import { colors, gaps } from '@theme';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

const PLATES_SHOWN = 2;

function MarkedText({ before, match, after }: Marked): ReactNode {
  return (
    <>
      {before}
      {match ? <Text style={styles.match}>{match}</Text> : null}
      {after}
    </>
  );
}

interface PlatesProps {
  motorcycles: CustomerMotorcycle[];
  markedIds: string[];
}

/** Plates that matched come first, so that they show in a fleet too. */
function Plates({ motorcycles, markedIds }: PlatesProps): ReactNode {
  const isMarked = ({ id }: CustomerMotorcycle): boolean =>
    markedIds.includes(id);
  const shown = [
    ...motorcycles.filter(isMarked),
    ...motorcycles.filter(motorcycle => !isMarked(motorcycle)),
  ].slice(0, PLATES_SHOWN);
  const hiddenCount = motorcycles.length - shown.length;
  const only = motorcycles.length === 1 ? motorcycles[0] : undefined;
  return (
    <Row wrap={!only}>
      {shown.map(motorcycle => (
        <PlateBadge
          key={motorcycle.id}
          plate={motorcycle.plate}
          marked={isMarked(motorcycle)}
        />
      ))}
      {only && (
        <AppText variant="caption" numberOfLines={1}>
          {motorcycleName(only)}
        </AppText>
      )}
      {hiddenCount > 0 && <AppText variant="strong">+{hiddenCount}</AppText>}
    </Row>
  );
}

interface CustomerMatchProps {
  customer: Customer;
  query: string;
  /** Names the motorcycle too when the query singled one out. */
  onPick(picked: PickedCustomer): void;
}

export function CustomerMatch({
  customer,
  query,
  onPick,
}: CustomerMatchProps): ReactNode {
  const { t } = useTranslation();
  const { nameWords, phone, document, motorcycleIds } = marksFor(
    customer,
    query,
  );
  const picked = {
    customerId: customer.id,
    ...(motorcycleIds.length === 1 && { motorcycleId: motorcycleIds[0] }),
  };
  return (
    <Panel onPress={() => onPick(picked)} style={styles.card}>
      <InitialsAvatar name={customer.name} />
      <Column fill gap="tiny">
        <AppText variant="title">
          {nameWords.map((word, place) => (
            <Fragment key={place}>
              {place > 0 && ' '}
              <MarkedText {...word} />
            </Fragment>
          ))}
        </AppText>
        <Row wrap style={styles.numbers}>
          <AppText variant="caption">
            <MarkedText {...phone} />
          </AppText>
          {customer.documentType && (
            <AppText variant="caption">
              {t(`customers.documentTypes.${customer.documentType}`)}{' '}
              <MarkedText {...document} />
            </AppText>
          )}
        </Row>
        {customer.motorcycles.length > 0 && (
          <Plates
            motorcycles={customer.motorcycles}
            markedIds={motorcycleIds}
          />
        )}
        <UnsentTag id={customer.id} />
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: gaps.cards },
  numbers: { rowGap: 0, columnGap: gaps.cards },
  match: { color: colors.text, backgroundColor: colors.actionSoft },
});
