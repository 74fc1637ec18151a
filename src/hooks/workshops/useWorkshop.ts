import type { Appointment, Workshop, WorkshopProfile } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useRuntime } from '@hooks/common/useRuntime';
import {
  usePages,
  useRead,
  type PagedRead,
  type Read,
} from '@hooks/data/useRead';
import { useSend } from '@hooks/data/useSend';
import type { SaveResult } from '@outbox/Outbox';
import { StackActions, useNavigation } from '@react-navigation/native';
import { ApiError } from '@services/ApiError';
import { workshopCalls } from '@services/workshops.service';

/** The workshop of the signed-in admin or mechanic. */
export function useOwnWorkshop(): Read<Workshop> {
  const id = useUser().workshopId ?? undefined;
  return useRead(workshopCalls.own(), { shows: { kind: 'workshops', id } });
}

/** Creates the admin's workshop, which opens the rest of the app to them. */
export function useSetUpWorkshop(): (
  profile: WorkshopProfile,
) => Promise<void> {
  const { account } = useRuntime();
  const send = useSend();
  return async profile => {
    await send(workshopCalls.saveProfile(profile));
    await account.refresh();
    if (!account.user?.workshopId) {
      throw new ApiError({ code: 'unreachable' });
    }
  };
}

export function useStrandedAppointments(): PagedRead<Appointment> {
  return usePages(workshopCalls.stranded());
}

/** Leaves a form that changes opening times, by way of any appointments it strands. */
export function useLeaveTimetableForm(): (result: SaveResult) => Promise<void> {
  const { client } = useRuntime();
  const navigation = useNavigation();
  const close = useCloseForm();

  return async result => {
    // Without an answer now, `StrandedBanner` reports them later.
    const stranded =
      result.outcome === 'saved'
        ? await client.send(workshopCalls.stranded()).catch(() => null)
        : null;
    if (!navigation.isFocused()) {
      return;
    }
    if (stranded?.items.length) {
      navigation.dispatch(StackActions.replace('StrandedAppointments'));
    } else {
      close(result);
    }
  };
}
