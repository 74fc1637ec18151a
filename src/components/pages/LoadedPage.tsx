import type { Read } from '@hooks/data/useRead';
import type { ReactNode } from 'react';
import { NotLoaded } from '../common/Loaded';
import { TitledPage } from './TitledPage';

interface LoadedPageProps<Data> {
  title: string;
  read: Read<Data>;
  /** Draws the whole page, such as the `FormPage` that edits the record. */
  children(data: Data): ReactNode;
}

/** Holds a screen's place until the record that it is built from has been read. */
export function LoadedPage<Data>({
  title,
  read,
  children,
}: LoadedPageProps<Data>): ReactNode {
  if (read.data !== undefined) {
    return children(read.data);
  }
  return (
    <TitledPage title={title}>
      <NotLoaded read={read} />
    </TitledPage>
  );
}
