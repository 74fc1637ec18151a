import { AppText, Column, IconButton, Row } from '@components';
import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

interface Step {
  /** Read aloud in place of the sign. */
  label: string;
  /** Null when it can go no further. */
  onPress: (() => void) | null;
}

interface StepperProps {
  label: string;
  value: string;
  down: Step;
  up: Step;
}

function StepButton({
  icon,
  label,
  onPress,
}: Step & { icon: LucideIcon }): ReactNode {
  return (
    <IconButton
      icon={icon}
      label={label}
      disabled={!onPress}
      onPress={() => onPress?.()}
    />
  );
}

export function Stepper({ label, value, down, up }: StepperProps): ReactNode {
  return (
    <Row>
      <Column fill>
        <AppText variant="label">{label}</AppText>
      </Column>
      <StepButton icon={Minus} {...down} />
      <Column fill>
        <AppText variant="heading" aria-live="polite" centered>
          {value}
        </AppText>
      </Column>
      <StepButton icon={Plus} {...up} />
    </Row>
  );
}
