import type { BlockedOwner } from '@guaya/domain';
import { useToast } from '@hooks/common/useToast';
import { usePages, useRead, type PagedRead } from '@hooks/data/useRead';
import { useSend } from '@hooks/data/useSend';
import { blockingCalls } from '@services/inquiries.service';
import { useTranslation } from 'react-i18next';

export function useBlockedOwners(): PagedRead<BlockedOwner> {
  return usePages(blockingCalls.list());
}

/** Undefined until it is known. */
export function useIsBlocked(ownerId: string): boolean | undefined {
  return useRead(blockingCalls.get(ownerId)).data?.blocked;
}

export function useSetBlocked(): (
  owner: { id: string; name: string },
  blocked: boolean,
) => Promise<void> {
  const { t } = useTranslation();
  const send = useSend();
  const showToast = useToast();
  return async ({ id, name }, blocked) => {
    await send(blockingCalls.set(id, blocked));
    showToast(
      t(
        blocked ? 'inquiries.blocking.blocked' : 'inquiries.blocking.unblocked',
        { name },
      ),
    );
  };
}
