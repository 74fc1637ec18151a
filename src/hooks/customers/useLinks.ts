import {
  customerMotorcycleRef,
  LINK_CODE_MINUTES,
  motorcycleAmong,
  type CustomerMotorcycleRef,
  type ItemsPage,
  type LinkClaim,
  type LinkedWorkshop,
  type RedeemedLinkCode,
} from '@guaya/domain';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { useNewId } from '@hooks/common/useNewId';
import { useRuntime } from '@hooks/common/useRuntime';
import { useRead, type Read } from '@hooks/data/useRead';
import { useSend } from '@hooks/data/useSend';
import {
  customerMotorcycleCalls,
  linkCalls,
} from '@services/customers.service';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

export interface ShownCode {
  code: string;
  /** On the phone's own clock, which may not agree with the server's. */
  endsAt: number;
}

/** Asks for a code as soon as there is a connection. `refetch` replaces it. */
export function useLinkCode(motorcycleId: string): Read<ShownCode> {
  const { client } = useRuntime();
  const isOnline = useIsOnline();
  const { data, error, isIdle, mutate } = useMutation({
    async mutationFn() {
      const endsAt = Date.now() + LINK_CODE_MINUTES * 60_000;
      const { code } = await client.send(linkCalls.issueCode(motorcycleId));
      return { code, endsAt };
    },
    // A request left waiting for a signal would later void the code on show.
    networkMode: 'always',
    gcTime: Infinity,
  });
  useEffect(() => {
    if (isOnline && isIdle) {
      mutate();
    }
  }, [isOnline, isIdle, mutate]);
  return { data, error, refetch: async () => mutate() };
}

export function useLinkedWorkshops(
  motorcycleId: string,
): Read<ItemsPage<LinkedWorkshop>> {
  return useRead(linkCalls.workshops(motorcycleId));
}

export function useUnlinkWorkshop(
  motorcycleId: string,
): (workshopId: string) => Promise<void> {
  const send = useSend();
  return workshopId => send(linkCalls.unlinkWorkshop(motorcycleId, workshopId));
}

export function useRedeemCode(): (code: string) => Promise<RedeemedLinkCode> {
  const send = useSend();
  return code => send(linkCalls.redeem(code));
}

/** Links the code's motorcycle to a customer, first making it theirs if it is not. */
export function useLinkTo({
  claim,
  candidates,
}: RedeemedLinkCode): (customerId: string) => Promise<CustomerMotorcycleRef> {
  const send = useSend();
  const held = motorcycleAmong(candidates, claim.motorcycle);
  const motorcycleRef = held
    ? customerMotorcycleRef(held.customer, held.motorcycle)
    : null;
  const newId = useNewId();
  return async customerId => {
    if (motorcycleRef?.customerId === customerId) {
      await send(
        linkCalls.link(motorcycleRef, {
          claimId: claim.id,
          correctsPlate: false,
        }),
      );
    } else {
      await send(
        customerMotorcycleCalls.add(customerId, {
          ...claim.motorcycle,
          id: newId,
          color: null,
          takesOver: motorcycleRef,
          claimId: claim.id,
        }),
      );
    }
    return { customerId, motorcycleId: motorcycleRef?.motorcycleId ?? newId };
  };
}

/** Links a motorcycle whose plate was mistyped, and gives it the code's. */
export function useCorrectAndLink(
  claim: LinkClaim,
): (motorcycleRef: CustomerMotorcycleRef) => Promise<void> {
  const send = useSend();
  return motorcycleRef =>
    send(
      linkCalls.link(motorcycleRef, { claimId: claim.id, correctsPlate: true }),
    );
}

export function useUnlinkOwner(
  motorcycleRef: CustomerMotorcycleRef,
): () => Promise<void> {
  const send = useSend();
  return () => send(linkCalls.unlink(motorcycleRef));
}
