import {
  ActionButton,
  Banner,
  Loaded,
  Row,
  ScrollBody,
  TitledPage,
} from '@components';
import { useDevice } from '@hooks/common/useRuntime';
import { usePickLogo } from '@hooks/workshops/useMedia';
import { useOwnWorkshop } from '@hooks/workshops/useWorkshop';
import type { RouteProps } from '@navigation/types';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Signature from 'lucide-react-native/icons/signature';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandingPanel } from './BrandingPanel';

function LogoButtons(): ReactNode {
  const { t } = useTranslation();
  const { plateCamera, links } = useDevice();
  const pickLogo = usePickLogo();
  const [isCameraBlocked, setCameraBlocked] = useState(false);

  async function takePhoto(): Promise<void> {
    const answer = await plateCamera.requestPermission();
    setCameraBlocked(answer === 'blocked');
    if (answer === 'granted') {
      await pickLogo('camera');
    }
  }

  return (
    <>
      <Row gap="cards">
        <ActionButton
          fill
          look="brand"
          icon={ImagePlus}
          label={t('media.gallery')}
          onPress={() => pickLogo('gallery')}
        />
        <ActionButton
          fill
          look="outline"
          icon={Camera}
          label={t('media.camera')}
          onPress={takePhoto}
        />
      </Row>
      {isCameraBlocked && (
        <Banner tone="attention" message={t('media.cameraBlocked')}>
          <ActionButton
            look="outline"
            label={t('common.openSettings')}
            onPress={() => links.openAppSettings()}
          />
        </Banner>
      )}
    </>
  );
}

export function BrandingScreen({
  navigation,
}: RouteProps<'Branding'>): ReactNode {
  const { t } = useTranslation();
  const workshop = useOwnWorkshop();
  return (
    <TitledPage title={t('media.title')}>
      <ScrollBody>
        <Loaded read={workshop}>
          {({ logoKey, signatureKey }) => (
            <>
              <BrandingPanel kind="logo" mediaKey={logoKey}>
                <LogoButtons />
              </BrandingPanel>
              <BrandingPanel kind="signature" mediaKey={signatureKey}>
                <ActionButton
                  look="brand"
                  icon={Signature}
                  label={t(signatureKey ? 'media.signAgain' : 'media.sign')}
                  onPress={() => navigation.navigate('Signature')}
                />
              </BrandingPanel>
            </>
          )}
        </Loaded>
      </ScrollBody>
    </TitledPage>
  );
}
