import type { NfcStatus } from '@device/types';
import type { CustomerMotorcycleRef, TagLink } from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import { useToast } from '@hooks/common/useToast';
import { useSend } from '@hooks/data/useSend';
import { tagCalls } from '@services/search.service';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

const SWITCH_CHECK_MS = 2_000;

function useNfcStatus(refetchInterval?: number): NfcStatus | undefined {
  const { nfc } = useDevice();
  return useQuery({
    queryKey: ['nfc'],
    queryFn: () => nfc.status().catch((): NfcStatus => 'unsupported'),
    networkMode: 'always',
    staleTime: 0,
    refetchInterval: ({ state }) => state.data === 'off' && refetchInterval,
    meta: { transient: true },
  }).data;
}

export function useHasNfc(): boolean {
  const status = useNfcStatus();
  return status === 'ready' || status === 'off';
}

/** Keeps checking while NFC is off: Android's quick settings switch it on unannounced. */
export function useWatchedNfcStatus(): NfcStatus | undefined {
  return useNfcStatus(SWITCH_CHECK_MS);
}

interface TagActions {
  link(motorcycleRef: CustomerMotorcycleRef, link: TagLink): Promise<void>;
  unlink(motorcycleRef: CustomerMotorcycleRef): Promise<void>;
}

export function useTagActions(): TagActions {
  const { t } = useTranslation();
  const showToast = useToast();
  const send = useSend();
  return {
    async link(motorcycleRef, link) {
      const { plate } = await send(tagCalls.link(motorcycleRef, link));
      showToast(t('search.tag.linkedTo', { plate }));
    },
    async unlink(motorcycleRef) {
      await send(tagCalls.unlink(motorcycleRef));
      showToast(t('search.tag.unlinked'));
    },
  };
}
