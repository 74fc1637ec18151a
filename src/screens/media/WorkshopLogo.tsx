import { InitialsAvatar } from '@components';
import { usePicture } from '@hooks/workshops/useMedia';
import { colors, corners, sizes } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

interface WorkshopLogoProps {
  name: string;
  logoKey: string | null;
  /** Larger, to stand on a hero. */
  onBrand?: boolean;
}

function StoredLogo({
  name,
  logoKey,
  onBrand,
}: WorkshopLogoProps & { logoKey: string }): ReactNode {
  const { t } = useTranslation();
  const { data: uri } = usePicture(logoKey);
  return uri ? (
    <Image
      alt={t('media.logoOf', { name })}
      source={{ uri }}
      resizeMode="contain"
      resizeMethod="resize"
      style={[styles.logo, onBrand && styles.onBrand]}
    />
  ) : (
    <InitialsAvatar name={name} onBrand={onBrand} />
  );
}

/** A workshop's logo, or its initials until there is one to show. */
export function WorkshopLogo({
  logoKey,
  ...rest
}: WorkshopLogoProps): ReactNode {
  return logoKey ? (
    <StoredLogo logoKey={logoKey} {...rest} />
  ) : (
    <InitialsAvatar {...rest} />
  );
}

const styles = StyleSheet.create({
  logo: {
    width: sizes.disc,
    height: sizes.disc,
    borderRadius: corners.input,
    backgroundColor: colors.surface,
  },
  onBrand: { width: 60, height: 60, borderRadius: corners.button },
});
