import { useIsOnline } from '@hooks/common/useIsOnline';
import { useStoreState } from '@hooks/common/useRuntime';
import { useNavigation, useRoute } from '@react-navigation/native';
import { colors, gaps, sizes, tones } from '@theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../buttons/Tappable';
import { AppText } from '../common/AppText';

function OfflineStrip(): ReactNode {
  const { t } = useTranslation();
  const isStaff = useStoreState(state =>
    Boolean(state.account.user?.workshopId),
  );
  return (
    <View style={[styles.strip, styles.offline]}>
      <WifiOff size={16} color={colors.text} />
      <AppText role="alert" variant="caption" color="text">
        {t(isStaff ? 'common.offlineBanner' : 'common.offline')}
      </AppText>
    </View>
  );
}

function UpdateStrip(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.strip, styles.offline]}>
      <CircleArrowUp size={16} color={colors.text} />
      <AppText role="alert" variant="caption" color="text">
        {t('errors.updateRequired')}
      </AppText>
    </View>
  );
}

function OutboxStrip(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changes = useStoreState(state => state.outbox);
  const refused = changes.filter(change => change.error).length;
  const { fill, ink } = tones[refused > 0 ? 'danger' : 'neutral'];
  if (changes.length === 0) {
    return null;
  }
  return (
    <Tappable
      onPress={() => navigation.navigate('Outbox')}
      style={[styles.strip, styles.outbox, { backgroundColor: colors[fill] }]}
    >
      <AppText variant="strong" color={ink} aria-live="polite">
        {refused > 0
          ? t('outbox.refused', { count: refused })
          : t('outbox.waiting', { count: changes.length })}
      </AppText>
      <ChevronRight size={sizes.icon} color={colors[ink]} />
    </Tappable>
  );
}

/** Under every title bar: says when the phone is offline or changes are waiting. */
export function SyncBar(): ReactNode {
  const isOnline = useIsOnline();
  const isTooOld = useStoreState(state => state.appVersion.isTooOld);
  const route = useRoute();
  return (
    <>
      {isTooOld && <UpdateStrip />}
      {!isOnline && <OfflineStrip />}
      {route.name !== 'Outbox' && <OutboxStrip />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.small,
    paddingHorizontal: gaps.gutter,
  },
  offline: { paddingVertical: 6, backgroundColor: colors.actionSoft },
  outbox: { justifyContent: 'space-between' },
});
