import { ItemRow, PlateBadge } from '@components';
import type { HeldMotorcycle } from '@guaya/domain';
import type { ReactNode } from 'react';

export function MotorcycleLine({
  customer,
  motorcycle,
}: HeldMotorcycle): ReactNode {
  return (
    <ItemRow
      leading={<PlateBadge plate={motorcycle.plate} />}
      title={`${motorcycle.brand} ${motorcycle.model}`}
      caption={customer.name}
    />
  );
}
