import type { NfcStatus } from '@device/types';
import type { FleetPlace, TagLink } from '@guaya/domain';
import { tagCalls } from '@services/search.service';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAnnounce } from './announcements';
import { useDevice } from './runtime';
import { useSend } from './writes';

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
  link(place: FleetPlace, link: TagLink): Promise<void>;
  unlink(place: FleetPlace): Promise<void>;
}

export function useTagActions(): TagActions {
  const { t } = useTranslation();
  const announce = useAnnounce();
  const send = useSend();
  return {
    async link(place, link) {
      const { plate } = await send(tagCalls.link(place, link));
      announce(t('search.tag.linkedTo', { plate }));
    },
    async unlink(place) {
      await send(tagCalls.unlink(place));
      announce(t('search.tag.unlinked'));
    },
  };
}
