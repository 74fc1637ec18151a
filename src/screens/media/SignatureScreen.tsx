import {
  ActionButton,
  AppText,
  Column,
  LeaveGuard,
  TitledPage,
} from '@components';
import { useAsyncAction } from '@hooks/common/useAsyncAction';
import { useSaveSignature } from '@hooks/workshops/useMedia';
import type { RouteProps } from '@navigation/types';
import { gaps } from '@theme';
import Eraser from 'lucide-react-native/icons/eraser';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type Svg from 'react-native-svg';
import { SigningPad } from './SigningPad';

export function SignatureScreen({
  navigation,
}: RouteProps<'Signature'>): ReactNode {
  const { t } = useTranslation();
  const saveSignature = useSaveSignature();
  const drawing = useRef<Svg>(null);
  const [hasInk, setHasInk] = useState(false);
  const [attempt, setAttempt] = useState(1);

  const saving = useAsyncAction(async () => {
    if (drawing.current) {
      await saveSignature(drawing.current);
      setHasInk(false);
      navigation.goBack();
    }
  });

  // iOS would take a stroke to the right for its swipe back.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );

  function startOver(): void {
    setAttempt(attempt + 1);
    setHasInk(false);
  }

  return (
    <TitledPage
      title={t('media.signature.title')}
      footer={
        <ActionButton
          label={t('media.saveSignature')}
          disabled={!hasInk}
          onPress={saving.run}
        />
      }
    >
      <Column gap="cards" style={styles.body}>
        <AppText color="secondaryText">{t('media.howToSign')}</AppText>
        <SigningPad
          key={attempt}
          ref={drawing}
          onStroke={() => setHasInk(true)}
        />
        <ActionButton
          look="outline"
          icon={Eraser}
          label={t('common.clear')}
          disabled={!hasInk}
          onPress={startOver}
        />
      </Column>
      <LeaveGuard isUnsaved={hasInk} isSaving={saving.isRunning} />
    </TitledPage>
  );
}

// It does not scroll: a scroll view would take the strokes from the pad.
const styles = StyleSheet.create({ body: { padding: gaps.gutter } });
