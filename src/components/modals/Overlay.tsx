import { useBarInsets } from '@hooks/common/useBarInsets';
import { colors, gaps } from '@theme';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../common/AboveKeyboard';
import { ToastProvider } from './ToastProvider';

interface OverlayProps {
  position: 'center' | 'flex-end';
  onClose(): void;
  children: ReactNode;
}

/** A modal window with its own insets, keyboard handling and announcements. */
export function Overlay({
  position,
  onClose,
  children,
}: OverlayProps): ReactNode {
  const { top } = useBarInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <ToastProvider>
          <AboveKeyboard style={styles.scrim}>
            <View
              style={[
                styles.stage,
                { justifyContent: position, paddingTop: top + gaps.gutter },
              ]}
            >
              <Pressable
                accessible={false}
                onPress={onClose}
                style={StyleSheet.absoluteFill}
              />
              {children}
            </View>
          </AboveKeyboard>
        </ToastProvider>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1 },
});
