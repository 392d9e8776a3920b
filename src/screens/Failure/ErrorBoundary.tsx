import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { i18n } from '../../locales/i18n';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError(error: unknown): void;
}

interface ErrorBoundaryState {
  readonly hasError: boolean;
}

/** "Back to Home" remounts `children`, which resets the navigation state. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FailureScreen
        icon="alert-circle-outline"
        title={i18n.t('failure.unexpected.title')}
        message={i18n.t('failure.unexpected.message')}
      >
        <Button
          label={i18n.t('failure.unexpected.action')}
          onPress={() => this.setState({ hasError: false })}
        />
      </FailureScreen>
    );
  }
}
