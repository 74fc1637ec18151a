import { useStoreState } from '@hooks/common/useRuntime';
import type { Change } from '@outbox/change';
import type { CommandType, PayloadOf } from '@outbox/commands';
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

/** The refused change that the tray opened this screen to correct, by adding its `changeId` to the params. */
export function useRefusedChange(): Change | undefined {
  const { changeId } = (useRoute().params ?? {}) as { changeId?: string };
  return useStoreState(state =>
    state.outbox.find(({ id, error }) => id === changeId && error),
  );
}

/** What was typed for that change, as it was when the screen opened. */
export function useRefusedPayload<Type extends CommandType>(
  type: Type,
): PayloadOf<Type> | undefined {
  const [change] = useState(useRefusedChange());
  return change?.type === type
    ? (change.payload as PayloadOf<Type>)
    : undefined;
}
