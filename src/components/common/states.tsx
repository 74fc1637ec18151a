import { useErrorMessage } from '@hooks/common/useErrorMessage';
import { useNavigation } from '@react-navigation/native';
import { toApiError } from '@services/ApiError';
import { colors, gaps, type ToneName } from '@theme';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ActionButton, type ActionButtonProps } from '../buttons/ActionButton';
import { AppText } from './AppText';
import { IconSquare } from './IconSquare';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  body: string;
  action?: ActionButtonProps;
  otherAction?: ActionButtonProps;
  tone?: ToneName;
}

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.brand}
      />
    </View>
  );
}

export function EmptyState({
  icon,
  title,
  body,
  action,
  otherAction,
  tone,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconSquare icon={icon} tone={tone} size={64} />
      <AppText variant="heading" centered>
        {title}
      </AppText>
      <AppText color="secondaryText" centered>
        {body}
      </AppText>
      {action && (
        <View style={styles.action}>
          <ActionButton {...action} />
          {otherAction && <ActionButton look="outline" {...otherAction} />}
        </View>
      )}
    </View>
  );
}

export function FailedState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): unknown;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const messageFor = useErrorMessage();
  const apiError = toApiError(error);
  const way =
    apiError.isRefusal && navigation.canGoBack()
      ? { label: t('common.back'), onPress: navigation.goBack }
      : { label: t('common.retry'), onPress: onRetry };
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('common.loadFailed')}
      body={messageFor(apiError)}
      action={{ ...way, look: 'brand' }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: gaps.small,
    paddingHorizontal: gaps.gutter,
    paddingVertical: gaps.gutter * 2,
  },
  action: { alignSelf: 'stretch', gap: gaps.small, marginTop: gaps.small },
});
