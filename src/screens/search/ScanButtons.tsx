import { ActionButton, IconButton, Row, type IconAction } from '@components';
import { useHasNfc } from '@hooks/search/useTags';
import type { NextScreen } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

interface ScanButtonsProps {
  next?: NextScreen;
  /** Icons alone, to stand beside a search box. */
  compact?: boolean;
}

export function ScanButtons({ next, compact }: ScanButtonsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function open(screen: 'ScanPlate' | 'ScanTag'): void {
    Keyboard.dismiss();
    navigation.navigate(screen, { next });
  }

  const plate = {
    icon: Camera,
    label: t('search.plate.scan'),
    onPress: () => open('ScanPlate'),
  };
  const tag = {
    icon: Nfc,
    label: t('search.tag.scan'),
    onPress: () => open('ScanTag'),
  };
  const scans: IconAction[] = useHasNfc() ? [plate, tag] : [plate];
  return (
    <Row>
      {scans.map(scan =>
        compact ? (
          <IconButton key={scan.label} {...scan} />
        ) : (
          <ActionButton key={scan.label} fill look="outline" {...scan} />
        ),
      )}
    </Row>
  );
}
