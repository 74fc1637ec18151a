import { getIn, useFormikContext } from 'formik';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState, type ReactNode } from 'react';
import { InlineAction } from './InlineAction';

interface MoreFieldsProps {
  label: string;
  /** The fields inside. Once one has a value, they stay in view. */
  names: string[];
  children: ReactNode;
}

/** Keeps what is seldom asked at a counter one tap away. */
export function MoreFields({
  label,
  names,
  children,
}: MoreFieldsProps): ReactNode {
  const { values } = useFormikContext();
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && names.some(name => getIn(values, name))) {
    setOpen(true);
  }
  // Keeps the row from redrawing on every keystroke in the form.
  const opener = useMemo(
    () => (
      <InlineAction
        icon={ChevronDown}
        label={label}
        onPress={() => setOpen(true)}
      />
    ),
    [label],
  );
  return isOpen ? children : opener;
}
