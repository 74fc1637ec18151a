import {
  ActionButton,
  AppText,
  Column,
  Labelled,
  NotLoaded,
  outlineStyles,
  PlateBadge,
  Tappable,
  useFormField,
} from '@components';
import type { Motorcycle } from '@guaya/domain';
import { useMotorcycles } from '@hooks/motorcycles';
import { useNavigation } from '@react-navigation/native';
import { colors, gaps, sizes } from '@theme';
import { setIn, useFormikContext } from 'formik';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface MotorcycleChoiceProps {
  /** Holds a motorcycle's id, or an empty string. */
  name: string;
  /** Nothing is preselected, and a second tap clears the choice. */
  optional?: boolean;
}

interface OptionProps {
  motorcycle: Motorcycle;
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
        <AppText variant="strong">{`${motorcycle.brand} ${motorcycle.model}`}</AppText>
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

/** A field of the enclosing `Form` that picks one of the owner's motorcycles. */
export function MotorcycleChoice({
  name,
  optional,
}: MotorcycleChoiceProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const garage = useMotorcycles();
  const { value, setValue, error } = useFormField<string>(name);
  const onlyOne = garage.data?.length === 1 ? garage.data[0] : undefined;
  usePreselection(name, optional ? undefined : onlyOne?.id);

  return (
    <Labelled
      label={t('motorcycles.motorcycle')}
      optional={optional}
      error={error}
    >
      <Column gap="small">
        {!garage.data && <NotLoaded read={garage} />}
        {garage.data?.map(motorcycle => {
          const isSelected = motorcycle.id === value;
          return (
            <Option
              key={motorcycle.id}
              motorcycle={motorcycle}
              isSelected={isSelected}
              onPress={() =>
                setValue(optional && isSelected ? '' : motorcycle.id)
              }
            />
          );
        })}
        {garage.data?.length === 0 && (
          <ActionButton
            look="outline"
            icon={Plus}
            label={t('motorcycles.add')}
            onPress={() => navigation.navigate('MotorcycleForm', {})}
          />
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
