import { ActionButton, Loaded, Page, Row, ScrollBody } from '@components';
import { usePickLogo } from '@hooks/media';
import { useOwnWorkshop } from '@hooks/workshops';
import type { RouteProps } from '@navigation/types';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandingPanel } from './BrandingPanel';

export function BrandingScreen({
  navigation,
}: RouteProps<'Branding'>): ReactNode {
  const { t } = useTranslation();
  const workshop = useOwnWorkshop();
  const pickLogo = usePickLogo();
  return (
    <Page title={t('media.title')}>
      <ScrollBody>
        <Loaded read={workshop}>
          {({ logoKey, signatureKey }) => (
            <>
              <BrandingPanel kind="logo" mediaKey={logoKey}>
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
                    onPress={() => pickLogo('camera')}
                  />
                </Row>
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
    </Page>
  );
}
