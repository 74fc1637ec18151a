import {
  ActionButton,
  AppText,
  Confirmation,
  Loaded,
  Panel,
  SectionHeading,
  UnsentTag,
} from '@components';
import type { BrandingKind } from '@guaya/domain';
import {
  usePicture,
  useRemoveBranding,
  useUnsentPicture,
} from '@hooks/workshops/useMedia';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

interface BrandingPanelProps {
  kind: BrandingKind;
  mediaKey: string | null;
  /** The buttons that set a new picture. */
  children: ReactNode;
}

function Picture({ uri, name }: { uri: string; name: string }): ReactNode {
  return (
    <Image
      alt={name}
      source={{ uri }}
      resizeMode="contain"
      style={styles.preview}
    />
  );
}

function StoredPicture({
  mediaKey,
  name,
}: {
  mediaKey: string;
  name: string;
}): ReactNode {
  return (
    <Loaded read={usePicture(mediaKey)}>
      {uri => <Picture uri={uri} name={name} />}
    </Loaded>
  );
}

function RemoveButton({ kind }: { kind: BrandingKind }): ReactNode {
  const { t } = useTranslation();
  const remove = useRemoveBranding(kind);
  const [isAsking, setAsking] = useState(false);
  const label = t(`media.${kind}.remove`);
  return (
    <>
      <ActionButton
        look="dangerOutline"
        needsConnection
        label={label}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirmation
          title={t(`media.${kind}.removeTitle`)}
          consequence={t(`media.${kind}.removeBody`)}
          confirm={{
            label,
            look: 'danger',
            onPress: () => remove().then(() => setAsking(false)),
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function BrandingPanel({
  kind,
  mediaKey,
  children,
}: BrandingPanelProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`media.${kind}.title`);
  const unsentUri = useUnsentPicture(kind);
  return (
    <>
      <SectionHeading title={title} />
      <Panel>
        {unsentUri ? (
          <Picture uri={unsentUri} name={title} />
        ) : (
          mediaKey && <StoredPicture mediaKey={mediaKey} name={title} />
        )}
        <UnsentTag id={kind} />
        <AppText color="secondaryText">{t(`media.${kind}.use`)}</AppText>
        {children}
        {mediaKey && <RemoveButton kind={kind} />}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ preview: { height: 110 } });
