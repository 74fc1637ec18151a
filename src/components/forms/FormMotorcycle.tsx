import { motorcycleName, type NamedMotorcycle } from '@guaya/domain';
import { colors, gaps, sizes } from '@theme';
import { setIn, useFormikContext } from 'formik';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '../buttons/Tappable';
import { AppText } from '../common/AppText';
import { Column } from '../common/layout';
import { PlateBadge } from '../common/PlateBadge';
import { Labelled, outlineStyles } from '../inputs/Labelled';
import { useFormField } from './useFormField';

type Choosable = NamedMotorcycle & { id: string };

interface FormMotorcycleProps {
  /** Holds a motorcycle's id, or an empty string. */
  name: string;
  motorcycles: Choosable[];
  /** A second tap clears the choice. */
  optional?: boolean;
  /** Goes under the choices, such as a button that adds one. */
  children?: ReactNode;
}

interface OptionProps {
  motorcycle: Choosable;
  isSelected: boolean;
  onPress(): void;
}

function Option({ motorcycle, isSelected, onPress }: OptionProps): ReactNode {
  const Mark = isSelected ? CircleCheck : Circle;
  return (
    <Tappable
      aria-selected={isSelected}
      onPress={onPress}
      style={[outlineStyles.box, styles.option, isSelected && styles.selected]}
    >
      <Mark
        size={sizes.icon}
        color={isSelected ? colors.brand : colors.outline}
      />
      <Column fill>
        <AppText variant="strong">{motorcycleName(motorcycle)}</AppText>
      </Column>
      <PlateBadge plate={motorcycle.plate} />
    </Tappable>
  );
}

/** Fills an empty field. An untouched form stays so, and leaving it asks nothing. */
function usePreselection(name: string, id: string | undefined): void {
  const { values, dirty, getFieldMeta, resetForm, setFieldValue } =
    useFormikContext();
  useEffect(() => {
    if (!id || getFieldMeta(name).value) {
      return;
    }
    if (dirty) {
      setFieldValue(name, id);
    } else {
      resetForm({ values: setIn(values, name, id) });
    }
  });
}

/** Picks one of someone's motorcycles. An only motorcycle starts selected. */
export function FormMotorcycle({
  name,
  motorcycles,
  optional,
  children,
}: FormMotorcycleProps): ReactNode {
  const { t } = useTranslation();
  const { value, setValue, error } = useFormField<string>(name);
  const onlyOne = motorcycles.length === 1 ? motorcycles[0] : undefined;
  const [hasChosen, setChosen] = useState(false);
  usePreselection(name, hasChosen ? undefined : onlyOne?.id);

  function choose(id: string): void {
    setChosen(true);
    setValue(optional && id === value ? '' : id);
  }

  return (
    <Labelled
      label={t('motorcycles.motorcycle')}
      optional={optional}
      error={error}
    >
      <Column gap="small">
        {motorcycles.map(motorcycle => (
          <Option
            key={motorcycle.id}
            motorcycle={motorcycle}
            isSelected={motorcycle.id === value}
            onPress={() => choose(motorcycle.id)}
          />
        ))}
        {children}
      </Column>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  option: {
    gap: gaps.small,
    paddingRight: gaps.cards,
    paddingVertical: gaps.small,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandWash },
});
