import type { Appointment, Inquiry } from '@guaya/domain';
import type { PagedRead } from '@hooks/data/useRead';
import { useInquiries } from '@hooks/inquiries/useInquiries';
import { useAppointments } from './useAppointments';

interface InSection<Section, Subject> {
  /** Names the section too: lists refresh apart, so for a moment a request can be in two. */
  id: string;
  section: Section;
  subject: Subject;
}

export type InboxItem =
  | InSection<'waiting' | 'proposed' | 'expired', Appointment>
  | InSection<'inquiries', Inquiry>;

function inSection<Section extends string, Subject extends { id: string }>(
  section: Section,
  read: PagedRead<Subject>,
): PagedRead<InSection<Section, Subject>> {
  return {
    ...read,
    data: read.data?.map(subject => ({
      id: `${section} ${subject.id}`,
      section,
      subject,
    })),
  };
}

/** One list out of several. Each shows once the one before it has been read to its end. */
function oneAfterAnother<Item>(reads: PagedRead<Item>[]): PagedRead<Item> {
  const unfinished = reads.find(read => read.hasMore);
  const shown = unfinished
    ? reads.slice(0, reads.indexOf(unfinished) + 1)
    : reads;
  return {
    data: shown.every(read => read.data)
      ? shown.flatMap(read => read.data ?? [])
      : undefined,
    error: reads.find(read => read.error)?.error ?? null,
    refetch: () => Promise.all(reads.map(read => read.refetch())),
    hasMore: unfinished !== undefined,
    loadMore: () => unfinished?.loadMore(),
  };
}

/** What needs the workshop's answer, then what waits for owners, then what came too late. */
export function useInbox(): PagedRead<InboxItem> {
  return oneAfterAnother<InboxItem>([
    inSection('waiting', useAppointments({ view: 'waiting' })),
    inSection('inquiries', useInquiries({ status: 'open' })),
    inSection('proposed', useAppointments({ view: 'proposed' })),
    inSection('expired', useAppointments({ view: 'expired' })),
  ]);
}
