import { useDevice } from '@hooks/common/useRuntime';
import { colors, gaps } from '@theme';
import Wrench from 'lucide-react-native/icons/wrench';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { ActionButton } from '../buttons/ActionButton';
import { EmptyState } from './states';

/** Stacks alone, since a failed request also holds the access token. */
function stacksOf(error: unknown): string[] {
  if (!(error instanceof Error)) {
    return error === undefined ? [] : [String(error)];
  }
  return [
    error.stack ?? error.message,
    ...stacksOf('cause' in error ? error.cause : undefined),
  ];
}

function CrashScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const report = [`Guaya ${version}`, ...stacksOf(error)].join('\n\n');
  return (
    <View style={styles.page}>
      <StatusBar barStyle="dark-content" />
      <EmptyState
        icon={Wrench}
        title={t('common.crashTitle')}
        body={t('common.crashBody')}
      />
      <ActionButton label={t('common.retry')} onPress={onRetry} />
      <ActionButton
        look="outline"
        label={t('common.shareCrash')}
        onPress={() => sharing.shareText(report)}
      />
    </View>
  );
}

interface BoundaryState {
  crash: { error: unknown } | null;
}

/** Catches an error thrown while drawing, and offers to start over or to share it. */
export class AppErrorBoundary extends Component<
  { children: ReactNode },
  BoundaryState
> {
  state: BoundaryState = { crash: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { crash: { error } };
  }

  componentDidCatch(error: unknown): void {
    console.error(stacksOf(error).join('\n\n'));
  }

  render(): ReactNode {
    const { crash } = this.state;
    return crash ? (
      <CrashScreen
        error={crash.error}
        onRetry={() => this.setState({ crash: null })}
      />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    gap: gaps.cards,
    padding: gaps.gutter,
    backgroundColor: colors.page,
  },
});
