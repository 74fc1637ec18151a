import {
  ActionButton,
  AppText,
  Banner,
  Column,
  Row,
  TitledPage,
} from '@components';
import type { PlateViewfinderHandle } from '@device/types';
import { readPhoto, type PhotoFault, type PhotoReading } from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { colors, corners, gaps } from '@theme';
import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface PlateCameraPageProps {
  onRead(reading: PhotoReading): void;
  onTypeInstead(): void;
  onUnavailable(): void;
}

export function PlateCameraPage({
  onRead,
  onTypeInstead,
  onUnavailable,
}: PlateCameraPageProps): ReactNode {
  const { t } = useTranslation();
  const { Viewfinder } = useDevice().plateCamera;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const viewfinder = useRef<PlateViewfinderHandle>(null);
  const [isTorchOn, setTorchOn] = useState(false);
  const [fault, setFault] = useState<PhotoFault | null>(null);

  async function read(): Promise<void> {
    setFault(null);
    // A photo that failed calls for the same thing as a blurred one: another.
    const text = await viewfinder.current?.readText().catch(() => '');
    // The user may have gone back while the photo was being read.
    if (!navigation.isFocused()) {
      return;
    }
    const reading = readPhoto(text ?? '');
    if (typeof reading === 'string') {
      setFault(reading);
    } else {
      onRead(reading);
    }
  }

  return (
    <TitledPage
      title={t('scan.title')}
      action={{
        icon: isTorchOn ? FlashlightOff : Flashlight,
        label: t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn'),
        onPress: () => setTorchOn(!isTorchOn),
      }}
      footer={
        <Row>
          <ActionButton
            fill
            look="outline"
            icon={Keyboard}
            label={t('scan.type')}
            onPress={onTypeInstead}
          />
          <ActionButton
            fill
            icon={Camera}
            label={t('scan.read')}
            onPress={read}
          />
        </Row>
      }
    >
      <Column fill gap="gutter" style={styles.stage}>
        <Viewfinder
          ref={viewfinder}
          active={isFocused}
          torch={isTorchOn}
          onUnavailable={onUnavailable}
        />
        <View style={styles.frame} />
        <View style={styles.advice}>
          {fault ? (
            <Banner tone="attention" message={t(`scan.faults.${fault}`)} />
          ) : (
            <AppText
              variant="strong"
              color="onBrand"
              centered
              style={styles.hint}
            >
              {t('scan.aim')}
            </AppText>
          )}
        </View>
      </Column>
    </TitledPage>
  );
}

// Touches pass through the frame and the advice, since a tap focuses the camera.
const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brandDeep,
  },
  frame: {
    // The card's shape, and large, since its print is small.
    width: '90%',
    maxWidth: 420,
    aspectRatio: 1.586,
    borderWidth: 4,
    borderRadius: corners.hero,
    borderColor: colors.plate,
    pointerEvents: 'none',
  },
  advice: {
    position: 'absolute',
    left: gaps.gutter,
    right: gaps.gutter,
    bottom: gaps.gutter,
    pointerEvents: 'none',
  },
  hint: {
    padding: gaps.cards,
    borderRadius: corners.input,
    backgroundColor: colors.scrim,
  },
});
