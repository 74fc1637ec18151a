import { ActionButton, AppText, Column, Row, Tappable } from '@components';
import type { AgendaEntry, AgendaSlot, Block } from '@guaya/domain';
import { useUnblockHours } from '@hooks/appointments/useAgenda';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useToast } from '@hooks/common/useToast';
import { useHoursLabels } from '@hooks/workshops/useWorkshopLabels';
import { useNavigation } from '@react-navigation/native';
import { colors, corners, depths, gaps, sizes } from '@theme';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlateAndLine } from '../PlateAndLine';
import { StageTag } from '../StageTag';

/** Who comes, what for and with which motorcycle. Place it in a row. */
export function EntryVisitor({ entry }: { entry: AgendaEntry }): ReactNode {
  const { t } = useTranslation();
  const { name, plate, model, reason } = entry;
  return (
    <>
      <Column fill>
        <AppText variant="strong" numberOfLines={1}>
          {name ?? t('appointments.erasedPerson')}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {reason}
        </AppText>
      </Column>
      {plate && <PlateAndLine plate={plate} model={model} />}
    </>
  );
}

interface EntryRowProps {
  entry: AgendaEntry;
  /** The workshop no longer has this slot. */
  isClosedThen?: boolean;
}

export function EntryRow({ entry, isClosedThen }: EntryRowProps): ReactNode {
  const navigation = useNavigation();
  const dates = useDateFormat();
  const { id, start } = entry;
  return (
    <Tappable
      onPress={() => navigation.navigate('Appointment', { appointmentId: id })}
      style={styles.entry}
    >
      <Row spread wrap>
        <AppText variant="heading">{dates.time(start)}</AppText>
        <StageTag appointment={{ ...entry, isClosedThen }} />
      </Row>
      <Row gap="cards">
        <EntryVisitor entry={entry} />
      </Row>
    </Tappable>
  );
}

/** Starts a booking for a caller or walk-in at this time. */
export function FreeSlot({
  slot,
  capacity,
}: {
  slot: AgendaSlot;
  capacity: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormat();
  const { start, freePlaces, offers } = slot;
  const offerLines = offers.map(({ proposedBy, name }) =>
    t(`appointments.agenda.offered.${proposedBy}`, { name }),
  );
  return (
    <Tappable
      aria-label={[
        t('appointments.agenda.bookAt', { when: dates.dayAndTime(start) }),
        ...offerLines,
      ].join(' ')}
      onPress={() =>
        navigation.navigate('FindCustomer', {
          next: { screen: 'CounterBooking', params: { start } },
        })
      }
      style={styles.free}
    >
      <Row spread>
        <AppText variant="strong" color="secondaryText">
          {dates.time(start)}
        </AppText>
        <Row gap="tiny">
          <AppText variant="caption">
            {capacity > 1
              ? t('appointments.agenda.freePlaces', { count: freePlaces })
              : t('appointments.agenda.free')}
          </AppText>
          <Plus size={sizes.icon} color={colors.secondaryText} />
        </Row>
      </Row>
      {offerLines.length > 0 && (
        <AppText variant="caption" color="actionText">
          {offerLines.join('\n')}
        </AppText>
      )}
    </Tappable>
  );
}

export function BlockRow({ block }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const hoursLabels = useHoursLabels();
  const unblockHours = useUnblockHours();
  return (
    <Row gap="cards" style={styles.block}>
      <Column fill>
        <AppText variant="strong">{hoursLabels.stretches([block])}</AppText>
        <AppText variant="caption">
          {[t('appointments.agenda.block.blocked'), block.note]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </Column>
      <ActionButton
        look="outline"
        label={t('appointments.agenda.block.undo')}
        onPress={async () => {
          await unblockHours(block.id);
          showToast(t('appointments.agenda.block.undone'));
        }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: {
    ...depths.faint,
    gap: gaps.tiny,
    paddingHorizontal: gaps.gutter,
    paddingVertical: gaps.cards,
    borderRadius: corners.card,
    backgroundColor: colors.surface,
  },
  free: {
    justifyContent: 'center',
    paddingHorizontal: gaps.gutter,
    paddingVertical: gaps.tiny,
    borderRadius: corners.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  block: {
    padding: gaps.small,
    paddingLeft: gaps.gutter,
    borderRadius: corners.card,
    backgroundColor: colors.brandWash,
  },
});
