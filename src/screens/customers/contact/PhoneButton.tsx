import { ActionButton, ItemRow, Sheet } from '@components';
import { formatPhone } from '@guaya/domain';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';

interface PhoneButtonProps {
  icon: LucideIcon;
  label: string;
  /** Asked when there are several phones. */
  question: string;
  phones: string[];
  onPick(phone: string): Promise<unknown>;
}

/** Acts on the only phone at once, and otherwise asks which. */
export function PhoneButton({
  icon,
  label,
  question,
  phones,
  onPick,
}: PhoneButtonProps): ReactNode {
  const [isChoosing, setChoosing] = useState(false);
  const only = phones.length === 1 ? phones[0] : undefined;

  function pick(phone: string): Promise<unknown> {
    setChoosing(false);
    return onPick(phone);
  }

  return (
    <>
      <ActionButton
        fill
        look="outline"
        icon={icon}
        label={label}
        onPress={() => (only ? pick(only) : setChoosing(true))}
      />
      {isChoosing && (
        <Sheet title={question} onClose={() => setChoosing(false)}>
          {phones.map(phone => (
            <ItemRow
              key={phone}
              icon={icon}
              title={formatPhone(phone)}
              onPress={() => pick(phone)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
