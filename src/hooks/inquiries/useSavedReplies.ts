import type { SavedReply } from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { usePages, type PagedRead } from '@hooks/data/useRead';
import { savedReplyCalls } from '@services/inquiries.service';

export function useSavedReplies(): PagedRead<SavedReply> {
  return usePages(savedReplyCalls.list(), {
    enabled: useViewerSide().mine === 'workshop',
    shows: { kind: 'savedReplies' },
  });
}
