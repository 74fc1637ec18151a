import { motorcycleName, type NamedMotorcycle } from '@guaya/domain';
import { colors, gaps, sizes } from '@theme';
import { setIn, useFormikContext } from 'formik';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../buttons/ActionButton';
import { Tappable } from '../buttons/Tappable';
import { AppText } from '../common/AppText';
import { Column } from '../common/layout';
import { PlateBadge } from '../common/PlateBadge';
import { FleetFinder, LARGEST_PLAIN_FLEET } from '../inputs/FleetFinder';
import { Labelled, outlineStyles } from '../inputs/Labelled';
import { useFormField } from './useFormField';

type Choosable = NamedMotorcycle & { id: string; color?: string | null };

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
        {motorcycle.color ? (
          <AppText variant="caption">{motorcycle.color}</AppText>
        ) : null}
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

  const [isChanging, setChanging] = useState(false);
  // Once one of a fleet is chosen, the rest make room for what the form asks next.
  const settled =
    motorcycles.length > LARGEST_PLAIN_FLEET &&
    !isChanging &&
    motorcycles.find(({ id }) => id === value);

  function choose(id: string): void {
    setChosen(true);
    setChanging(false);
    setValue(optional && id === value ? '' : id);
  }

  function optionFor(motorcycle: Choosable): ReactNode {
    return (
      <Option
        key={motorcycle.id}
        motorcycle={motorcycle}
        isSelected={motorcycle.id === value}
        onPress={() => choose(motorcycle.id)}
      />
    );
  }

  return (
    <Labelled
      label={t('motorcycles.motorcycle')}
      optional={optional}
      error={error}
    >
      <Column gap="small">
        {settled ? (
          <>
            {optionFor(settled)}
            <ActionButton
              look="outline"
              label={t('search.fleet.change')}
              onPress={() => setChanging(true)}
            />
          </>
        ) : (
          <>
            <FleetFinder motorcycles={motorcycles} pickedId={value}>
              {(shown, showAllButton) => (
                <>
                  {shown.map(optionFor)}
                  {showAllButton}
                </>
              )}
            </FleetFinder>
            {children}
          </>
        )}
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
