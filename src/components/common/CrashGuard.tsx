import { colors } from '@theme';
import Wrench from 'lucide-react-native/icons/wrench';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { EmptyState } from './states';

function CrashNotice({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <StatusBar barStyle="dark-content" />
      <EmptyState
        icon={Wrench}
        title={t('common.crashTitle')}
        body={t('common.crashBody')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

/** Catches an error thrown while drawing, and offers to start over. */
export class CrashGuard extends Component<
  { children: ReactNode },
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashNotice onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
