import type {
  Appointment,
  Workshop,
  WorkshopClosures,
  WorkshopProfile,
} from '@guaya/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Failure } from '@services/failure';
import { workshopCalls } from '@services/workshops.service';
import { useTranslation } from 'react-i18next';
import { useAnnounce } from './announcements';
import { usePages, useRead, type PagedRead, type Read } from './reads';
import { useRuntime } from './runtime';
import { useSave, useSend, type SaveForm } from './writes';

/** The workshop of the signed-in admin or mechanic. */
export function useOwnWorkshop(): Read<Workshop> {
  return useRead(workshopCalls.own());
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
      throw new Failure({ code: 'unreachable' });
    }
  };
}

export function useSaveWorkshopProfile(): SaveForm<WorkshopProfile, Workshop> {
  const save = useSave();
  return (profile, draft) =>
    save({
      kind: 'workshop',
      title: profile.name,
      call: workshopCalls.saveProfile(profile),
      draft,
    });
}

export function useSaveClosures(): SaveForm<WorkshopClosures, Workshop> {
  const { t } = useTranslation();
  const save = useSave();
  return (closures, draft) =>
    save({
      kind: 'workshop',
      title: t('workshops.closed.title'),
      call: workshopCalls.saveClosures(closures),
      draft,
    });
}

export function useStrandedAppointments(): PagedRead<Appointment> {
  return usePages(workshopCalls.stranded());
}

/** Leaves a form that changes opening times, by way of any appointments it strands. */
export function useLeaveTimetableForm(): (
  saved: Workshop | null,
) => Promise<void> {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const navigation = useNavigation();
  const announce = useAnnounce();
  return async saved => {
    if (saved) {
      announce(t('common.saved'));
    }
    // Without an answer now, `StrandedBanner` reports them later.
    const stranded =
      saved && (await client.send(workshopCalls.stranded()).catch(() => null));
    if (!navigation.isFocused()) {
      return;
    }
    navigation.dispatch(
      stranded?.items.length
        ? StackActions.replace('StrandedAppointments')
        : StackActions.pop(),
    );
  };
}
