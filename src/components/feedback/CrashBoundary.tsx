import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../themes';
import { Button } from '../buttons/Button';
import { EmptyState } from './EmptyState';

/** The error boundary: it replaces a tree that threw with a screen that can mount it again. */
export class CrashBoundary extends Component<
  PropsWithChildren<{ onCrash(): void }>,
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch() {
    this.props.onCrash();
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button
          variant="secondary"
          size="medium"
          label={t('common.tryAgain')}
          onPress={onRetry}
        />
      </EmptyState>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, padding: spacing.lg, backgroundColor: colors.background },
}));
