import {
  ActionButton,
  AppText,
  Column,
  Panel,
  PlateBadge,
  SectionHeading,
  Sheet,
} from '@components';
import {
  formatPhone,
  motorcycleName,
  type AppointmentMotorcycle,
  type AppointmentPerson,
  type CustomerChoice,
  type OwnerLookalike,
} from '@guaya/domain';
import { useDecisions } from '@hooks/appointments/useDecisions';
import { useToast } from '@hooks/common/useToast';
import { colors, corners, gaps } from '@theme';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PartProps } from './types';

interface ComparisonProps extends PartProps {
  lookalike: OwnerLookalike;
  onSame(): Promise<void>;
}

interface PersonColumnProps {
  label: string;
  person: AppointmentPerson;
  motorcycle: AppointmentMotorcycle | null | undefined;
}

function withPlate(
  { motorcycles }: OwnerLookalike,
  plate: string | undefined,
): AppointmentMotorcycle | undefined {
  return motorcycles.find(theirs => theirs.plate === plate);
}

function PersonColumn({
  label,
  person,
  motorcycle,
}: PersonColumnProps): ReactNode {
  return (
    <Column fill gap="tiny" style={styles.person}>
      <AppText variant="label">{label}</AppText>
      <AppText variant="title" style={styles.name}>
        {person.name}
      </AppText>
      <AppText>{formatPhone(person.phone)}</AppText>
      {motorcycle && (
        <>
          <PlateBadge plate={motorcycle.plate} />
          <AppText variant="caption" numberOfLines={1}>
            {motorcycleName(motorcycle)}
          </AppText>
        </>
      )}
    </Column>
  );
}

function Comparison({
  appointment: { person, motorcycle },
  lookalike,
  onSame,
}: ComparisonProps): ReactNode {
  const { t } = useTranslation();
  const samePlate = withPlate(lookalike, motorcycle?.plate);
  const match = samePlate ? 'samePlate' : 'samePhone';
  return (
    <Panel>
      <AppText>{t(`appointments.samePerson.${match}`)}</AppText>
      <View style={styles.sideBySide}>
        {person && (
          <PersonColumn
            label={t('appointments.samePerson.inApp')}
            person={person}
            motorcycle={motorcycle}
          />
        )}
        <PersonColumn
          label={t('appointments.samePerson.inBook')}
          person={lookalike}
          motorcycle={samePlate ?? lookalike.motorcycles[0]}
        />
      </View>
      <ActionButton
        needsConnection
        look="brand"
        label={t('appointments.samePerson.same')}
        onPress={onSame}
      />
    </Panel>
  );
}

/** Shows the owner beside each customer with their plate or phone, and files the answer. */
export function SamePersonQuestion({ appointment }: PartProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { file } = useDecisions(appointment.id);
  const { lookalikes, motorcycle } = appointment;
  const plateHolder = lookalikes.find(one => withPlate(one, motorcycle?.plate));
  // Who the owner is, kept while the admin says whose the motorcycle is.
  const [answer, setAnswer] = useState<{ customerId: string | null }>();

  async function fileAs(choice: CustomerChoice): Promise<void> {
    await file(choice);
    showToast(t('appointments.samePerson.filed'));
  }

  async function choose(customerId: string | null): Promise<void> {
    if (plateHolder && plateHolder.id !== customerId) {
      setAnswer({ customerId });
    } else {
      await fileAs({ customerId, changedHands: false });
    }
  }

  return (
    <>
      {lookalikes.length > 0 && (
        <SectionHeading title={t('appointments.samePerson.question')} />
      )}
      {lookalikes.map(lookalike => (
        <Comparison
          key={lookalike.id}
          appointment={appointment}
          lookalike={lookalike}
          onSame={() => choose(lookalike.id)}
        />
      ))}
      <ActionButton
        needsConnection
        look="outline"
        label={t(
          `appointments.samePerson.${lookalikes.length > 0 ? 'different' : 'add'}`,
        )}
        onPress={() => choose(null)}
      />
      {answer && (
        <Sheet
          title={t('appointments.samePerson.soldTitle')}
          onClose={() => setAnswer(undefined)}
        >
          <AppText>
            {t('appointments.samePerson.soldBody', {
              plate: motorcycle?.plate,
              name: plateHolder?.name,
            })}
          </AppText>
          <ActionButton
            label={t('appointments.samePerson.sold')}
            onPress={() => fileAs({ ...answer, changedHands: true })}
          />
          <ActionButton
            look="outline"
            label={t('appointments.samePerson.notSold')}
            onPress={() => fileAs({ ...answer, changedHands: false })}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: gaps.small },
  person: {
    padding: gaps.cards,
    borderRadius: corners.input,
    backgroundColor: colors.page,
  },
  // Lines the two phones and plates up, whichever name is longer.
  name: { flexGrow: 1 },
});
