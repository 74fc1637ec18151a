import type { FormSubmitProps } from '@components';
import { useUser } from '@hooks/account/useUser';
import { useContinueWith } from '@hooks/search/useContinueWith';
import type { NextScreen, PickedCustomer } from '@navigation/types';
import { useRef } from 'react';

export interface Onward {
  /** The form's button, beside one that opens an order if the form leads nowhere else. */
  buttons(label: string, orderLabel: string): FormSubmitProps;
  /** Whether the last press was on the button that opens an order. */
  isOrderChosen(): boolean;
  go(picked: PickedCustomer): void;
}

/** Where a form that ends with a customer goes next. Most walk-ins come for an order. */
export function useOnward(next: NextScreen | undefined): Onward {
  const { canCreateOrders } = useUser().permissions;
  const toNext = useContinueWith(next);
  const toOrder = useContinueWith({ screen: 'NewOrder' });
  const opensOrder = useRef(false);

  return {
    buttons: (label, orderLabel) =>
      canCreateOrders && !next
        ? {
            label: orderLabel,
            onChosen: () => (opensOrder.current = true),
            alternative: {
              label,
              onChosen: () => (opensOrder.current = false),
            },
          }
        : { label },
    isOrderChosen: () => opensOrder.current,
    go: picked => (opensOrder.current ? toOrder(picked) : toNext(picked)),
  };
}
