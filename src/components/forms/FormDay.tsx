import { bogotaDay, type Day } from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useLanguage } from '@hooks/common/useLanguage';
import { useDevice } from '@hooks/common/useRuntime';
import { colors, gaps, sizes } from '@theme';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { Tappable } from '../buttons/Tappable';
import { AppText } from '../common/AppText';
import { Labelled, outlineStyles, type LabelProps } from '../inputs/Labelled';
import { useFormField } from './useFormField';

interface FormDayProps extends LabelProps {
  /** Holds a `Day`, or an empty string. */
  name: string;
  min?: Day;
  max?: Day;
}

export function FormDay({
  name,
  min,
  max,
  ...labels
}: FormDayProps): ReactNode {
  const { t } = useTranslation();
  const { DayPicker } = useDevice();
  const language = useLanguage();
  const dates = useDateFormat();
  const { value, setValue, error } = useFormField<Day>(name);
  const [isPicking, setPicking] = useState(false);
  const shown = value ? dates.day(value) : t('common.chooseDay');

  function open(): void {
    Keyboard.dismiss();
    setPicking(true);
  }

  function close(day: Day | null): void {
    setPicking(false);
    setValue(day ?? value);
  }

  return (
    <Labelled {...labels} error={error}>
      <View style={[outlineStyles.box, error ? outlineStyles.invalid : null]}>
        <Tappable
          aria-label={labels.label}
          aria-valuetext={shown}
          onPress={open}
          style={styles.opener}
        >
          <Calendar size={sizes.icon} color={colors.secondaryText} />
          <AppText variant="input" color={value ? 'text' : 'placeholder'}>
            {shown}
          </AppText>
        </Tappable>
        {labels.optional && value !== '' && (
          <IconButton
            look="bare"
            icon={X}
            label={t('common.clear')}
            onPress={() => setValue('')}
          />
        )}
      </View>
      {isPicking && (
        <DayPicker
          value={value || min || bogotaDay(new Date())}
          min={min}
          max={max}
          language={language}
          labels={{ confirm: t('common.done'), cancel: t('common.cancel') }}
          onClose={close}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.small,
  },
});
