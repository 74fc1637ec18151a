import type { ActionButtonProps, EmptyStateProps } from '@components';
import type { CustomerFilter } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import type { NextScreen } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

export interface ResultsSubject {
  query: string;
  filter?: CustomerFilter;
  /** Without it, a customer opens over this screen. */
  next?: NextScreen;
  onClearFilter?(): void;
}

/** What to say when nobody is listed, and what to do when none of those listed is the one. */
export function useNoResults({
  query,
  filter,
  next,
  onClearFilter,
}: ResultsSubject): EmptyStateProps & { action: ActionButtonProps } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  const nobody = { icon: SearchX, title: t('search.noMatch', { query }) };
  const register = {
    icon: UserPlus,
    label: t(query ? 'search.registerAsNew' : 'search.register'),
    onPress: () => navigation.navigate('RegisterCustomer', { query, next }),
  };

  // They may well be in the book, outside the filter.
  if (filter && onClearFilter) {
    return {
      ...(query
        ? nobody
        : { icon: Users, title: t(`search.nobody.${filter}`) }),
      body: t('search.filteredBody'),
      action: {
        label: t(query ? 'search.searchEveryone' : 'search.showEveryone'),
        onPress: onClearFilter,
      },
    };
  }
  if (query) {
    return { ...nobody, body: t('search.noMatchBody'), action: register };
  }
  return {
    icon: Users,
    title: t('search.emptyTitle'),
    body: t('search.emptyBody'),
    action: register,
    otherAction:
      role === 'admin'
        ? {
            icon: FileInput,
            label: t('search.importInstead'),
            onPress: () => navigation.navigate('ImportCustomers'),
          }
        : undefined,
  };
}
