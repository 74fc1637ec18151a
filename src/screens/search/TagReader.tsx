import { EmptyState, LoadingState } from '@components';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import { useDevice } from '@hooks/common/useRuntime';
import { useWatchedNfcStatus } from '@hooks/search/useTags';
import { toApiError } from '@services/ApiError';
import Nfc from 'lucide-react-native/icons/nfc';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface TagReaderProps {
  /** What this throws is shown, with the offer to scan again. */
  onRead(nfcTagId: string): Promise<void>;
}

/** Holds the phone's reader for as long as it is mounted. */
function Listening({
  onRead,
  onStopped,
}: TagReaderProps & { onStopped(reason: string): void }): ReactNode {
  const { t } = useTranslation();
  const { nfc } = useDevice();
  const messageFor = useErrorMessage();
  const prompt = t('search.tag.hold');

  const finish = useEffectEvent((nfcTagId: string | null) => {
    if (nfcTagId) {
      onRead(nfcTagId).catch(error => onStopped(messageFor(toApiError(error))));
    } else {
      onStopped(t('search.tag.notRead'));
    }
  });

  useEffect(() => {
    let isListening = true;
    nfc
      .readTagId(prompt)
      .catch(() => null)
      .then(nfcTagId => isListening && finish(nfcTagId));
    return () => {
      isListening = false;
      nfc.cancel();
    };
  }, [nfc, prompt]);

  return (
    <>
      <EmptyState
        icon={SmartphoneNfc}
        tone="attention"
        title={prompt}
        body={t('search.tag.holdBody')}
      />
      <LoadingState />
    </>
  );
}

/** Waits for one tag, or says why the phone cannot. */
export function TagReader({ onRead }: TagReaderProps): ReactNode {
  const { t } = useTranslation();
  const { nfc } = useDevice();
  const status = useWatchedNfcStatus();
  const [stoppedBecause, setStoppedBecause] = useState<string | null>(null);

  if (!status) {
    return <LoadingState />;
  }
  if (status === 'unsupported') {
    return (
      <EmptyState
        icon={Nfc}
        title={t('search.tag.unsupported')}
        body={t('search.tag.unsupportedBody')}
      />
    );
  }
  if (status === 'off') {
    return (
      <EmptyState
        icon={Nfc}
        tone="attention"
        title={t('search.tag.off')}
        body={t('search.tag.offBody')}
        action={{
          label: t('common.openSettings'),
          onPress: () => nfc.openSettings(),
        }}
      />
    );
  }
  if (stoppedBecause) {
    return (
      <EmptyState
        icon={Nfc}
        title={t('search.tag.stopped')}
        body={stoppedBecause}
        action={{
          label: t('search.scanAgain'),
          onPress: () => setStoppedBecause(null),
        }}
      />
    );
  }
  return <Listening onRead={onRead} onStopped={setStoppedBecause} />;
}
