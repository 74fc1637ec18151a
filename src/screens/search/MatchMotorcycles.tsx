import { AppText, PlateBadge, Row } from '@components';
import {
  comparePlates,
  type CustomerMarks,
  type MotorcycleMarks,
} from '@guaya/domain';
import { OrderStatusTag } from '@screens/orders/OrderStatusTag';
import { colors, gaps } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MarkedText, type MarkKind } from './MarkedText';

const USUALLY_SHOWN = 2;
const MOST_SHOWN = 4;

interface MatchMotorcyclesProps {
  marks: CustomerMarks;
  kind: MarkKind;
}

/** Those that matched come first, then those in the workshop, so that they show in a fleet too. */
export function MatchMotorcycles({
  marks: { fleet, motorcycleIds },
  kind,
}: MatchMotorcyclesProps): ReactNode {
  const { t } = useTranslation();
  const sorted = [...fleet].sort((a, b) =>
    comparePlates(a.motorcycle, b.motorcycle),
  );
  const notable = new Set<MotorcycleMarks>([
    ...sorted.filter(({ motorcycle }) => motorcycleIds.includes(motorcycle.id)),
    ...sorted.filter(({ motorcycle }) => motorcycle.orderStatus),
  ]);
  const count = Math.min(Math.max(notable.size, USUALLY_SHOWN), MOST_SHOWN);
  const shown = [...new Set([...notable, ...sorted])].slice(0, count);
  return (
    <>
      {shown.map(({ motorcycle, plate, description }, place) => (
        <Row
          wrap
          key={motorcycle.id}
          style={[styles.motorcycle, place > 0 && styles.divided]}
        >
          <PlateBadge
            plate={motorcycle.plate}
            marked={kind === 'match' && plate.match !== ''}
            differing={
              kind === 'difference'
                ? {
                    start: plate.before.length,
                    end: plate.before.length + plate.match.length,
                  }
                : undefined
            }
          />
          {description.length > 0 && (
            <AppText variant="caption" style={styles.description}>
              <MarkedText words={description} kind={kind} />
            </AppText>
          )}
          {motorcycle.orderStatus && (
            <OrderStatusTag status={motorcycle.orderStatus} />
          )}
        </Row>
      ))}
      {fleet.length > count && (
        <AppText variant="caption">
          {t('search.fleet.more', { count: fleet.length - count })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  motorcycle: { rowGap: gaps.tiny, paddingVertical: 2 },
  divided: {
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  // It wraps beside the plate, and sends a status that has no room to the next line.
  description: { flexGrow: 1, flexBasis: 100 },
});
