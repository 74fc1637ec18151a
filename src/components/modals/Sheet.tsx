import { colors, corners, depths, gaps } from '@theme';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';
import { ScrollBody } from '../pages/ScrollBody';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/**
 * Open for as long as it is mounted. iOS drops a modal, picker or share sheet
 * that opens while another closes, so change steps inside one sheet.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay position="flex-end" onClose={onClose}>
      <SafeAreaView edges={['bottom']} style={styles.sheet}>
        <View style={styles.grip} />
        <Row spread style={styles.titleRow}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollBody>{children}</ScrollBody>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...depths.raised,
    flexShrink: 1,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: colors.surface,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: gaps.small,
    borderRadius: corners.round,
    backgroundColor: colors.onBrandMuted,
  },
  titleRow: { paddingHorizontal: gaps.gutter },
});
