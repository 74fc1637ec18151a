import { colors, gaps, sizes } from '@theme';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { BareInput } from './BareInput';
import { outlineStyles } from './Labelled';

interface SearchBoxProps {
  /** Also its label. */
  placeholder: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
}

export function SearchBox({
  placeholder,
  value,
  onChange,
  autoFocus,
}: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[outlineStyles.box, styles.box]}>
      <Search size={sizes.icon} color={colors.secondaryText} />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          look="bare"
          icon={X}
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: gaps.small, borderWidth: 1, backgroundColor: colors.page },
});
