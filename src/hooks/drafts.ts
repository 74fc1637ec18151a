import { useRoute } from '@react-navigation/native';
import type { Change, Draft } from '@store/outbox.slice';
import { useState } from 'react';
import { useRuntime } from './runtime';

interface Drafts {
  /** The unsent change that this screen carries on from, if any. */
  resumed: Change | undefined;
  draftOf(values: object): Draft;
}

/**
 * Ties a screen to the outbox. The tray reopens a refused change by adding its
 * `changeId` to the screen's params; a second offline edit of a record carries
 * on from the first.
 */
export function useDrafts({ isEdit }: { isEdit: boolean }): Drafts {
  const { store } = useRuntime();
  const route = useRoute();
  const { changeId, ...params } = (route.params ?? {}) as { changeId?: string };

  const [resumed] = useState(() => {
    const newestFirst = [...store.getState().outbox].reverse();
    const isSameForm = ({ draft, refusal }: Change): boolean =>
      !refusal &&
      draft?.screen === route.name &&
      JSON.stringify(draft.params) === JSON.stringify(params);
    return newestFirst.find(change =>
      changeId ? change.id === changeId : isEdit && isSameForm(change),
    );
  });

  function draftOf(values: object): Draft {
    const corrected = store
      .getState()
      .outbox.find(({ id, refusal }) => id === changeId && refusal);
    return { screen: route.name, params, values, corrects: corrected?.id };
  }

  return { resumed, draftOf };
}
