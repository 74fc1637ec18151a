import {
  ActionButton,
  AppText,
  Banner,
  Column,
  Row,
  TitledPage,
} from '@components';
import type { PlateViewfinderHandle } from '@device/types';
import { plateInText } from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import { useIsFocused } from '@react-navigation/native';
import { colors, corners, gaps } from '@theme';
import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface PlateCameraPageProps {
  onRead(plate: string): void;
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
  const isFocused = useIsFocused();
  const viewfinder = useRef<PlateViewfinderHandle>(null);
  const [isTorchOn, setTorchOn] = useState(false);
  const [hasMissed, setMissed] = useState(false);

  async function read(): Promise<void> {
    setMissed(false);
    // A photo that failed calls for the same thing as a blurred one: another.
    const text = await viewfinder.current?.readText().catch(() => '');
    const plate = plateInText(text ?? '');
    if (plate) {
      onRead(plate);
    } else {
      setMissed(true);
    }
  }

  return (
    <TitledPage
      title={t('search.plate.scan')}
      action={{
        icon: isTorchOn ? FlashlightOff : Flashlight,
        label: t(isTorchOn ? 'search.plate.torchOff' : 'search.plate.torchOn'),
        onPress: () => setTorchOn(!isTorchOn),
      }}
      footer={
        <Row>
          <ActionButton
            fill
            look="outline"
            icon={Keyboard}
            label={t('search.plate.type')}
            onPress={onTypeInstead}
          />
          <ActionButton
            fill
            icon={Camera}
            label={t('search.plate.read')}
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
          {hasMissed ? (
            <Banner tone="attention" message={t('search.plate.missed')} />
          ) : (
            <AppText
              variant="strong"
              color="onBrand"
              centered
              style={styles.hint}
            >
              {t('search.plate.aim')}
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
    width: '78%',
    maxWidth: 360,
    aspectRatio: 1.75,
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
