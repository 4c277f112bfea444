import { t } from 'i18next';
import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { reportError } from '../../device/crashReports';
import { usePalette } from '../../theme';
import { Button } from './Button';
import { StateMessage } from './StateMessage';

function Apology({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <View style={{ flex: 1, backgroundColor: usePalette().page }}>
      <StateMessage icon="alert-circle-outline" title={t('common.crashed.title')} body={t('common.crashed.body')}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </StateMessage>
    </View>
  );
}

interface BoundaryState {
  hasFailed: boolean;
}

/** Uncaught, a screen's error would end the process, and the recording with it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  override render(): ReactNode {
    return this.state.hasFailed ? <Apology onRetry={() => this.setState({ hasFailed: false })} /> : this.props.children;
  }
}
