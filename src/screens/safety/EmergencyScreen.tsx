import {
  AppText,
  ScrollBody,
  SectionHeading,
  Tappable,
  TitledPage,
} from '@components';
import { useCallEmergencyLine } from '@hooks/safety/useEmergency';
import { colors, corners, depths, gaps, sizes } from '@theme';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AccidentGuideRow } from './AccidentGuideRow';
import { LocationPanel } from './LocationPanel';
import { ReferencePostGuide } from './ReferencePostGuide';

function LargeCallButton(): ReactNode {
  const { t } = useTranslation();
  const call = useCallEmergencyLine();
  return (
    <Tappable aria-label={t('safety.call')} onPress={call} style={styles.call}>
      <PhoneCall size={sizes.disc} color={colors.onBrand} />
      <AppText variant="display" color="onBrand" centered>
        {t('safety.call')}
      </AppText>
      <AppText variant="strong" color="onBrand" centered>
        {t('safety.callCaption')}
      </AppText>
    </Tappable>
  );
}

export function EmergencyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TitledPage title={t('safety.emergency')}>
      <ScrollBody>
        <LargeCallButton />
        <SectionHeading title={t('safety.location.title')} />
        <LocationPanel />
        <AccidentGuideRow />
        <SectionHeading title={t('safety.posts.title')} />
        <ReferencePostGuide />
      </ScrollBody>
    </TitledPage>
  );
}

const styles = StyleSheet.create({
  call: {
    ...depths.raised,
    alignItems: 'center',
    gap: gaps.tiny,
    padding: gaps.sections,
    borderRadius: corners.hero,
    backgroundColor: colors.danger,
  },
});
