import { AppText, Column, IconSquare, Tappable } from '@components';
import { useWaiting } from '@hooks/notices/useNotices';
import { useNavigation } from '@react-navigation/native';
import { colors, corners, gaps, sizes } from '@theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

/** Leads from the admin's home to the inbox. Draws nothing while nothing waits. */
export function WaitingBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appointments, inquiries } = useWaiting();
  if (appointments + inquiries === 0) {
    return null;
  }
  return (
    <Tappable
      style={styles.banner}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'Agenda',
          params: { view: 'inbox' },
        })
      }
    >
      <IconSquare icon={Inbox} tone="attention" />
      <Column fill>
        {appointments > 0 && (
          <AppText variant="title">
            {t('appointments.waiting.requests', { count: appointments })}
          </AppText>
        )}
        {inquiries > 0 && (
          <AppText variant="title">
            {t('appointments.waiting.inquiries', { count: inquiries })}
          </AppText>
        )}
      </Column>
      <ChevronRight size={sizes.icon} color={colors.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.cards,
    padding: gaps.cards,
    borderRadius: corners.card,
    backgroundColor: colors.action,
  },
});
