import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useStrings } from '../context/LocalizationContext';
import { commonStrings } from '../localization/commonStrings';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that failed to render with an error screen. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const strings = useStrings(commonStrings);
  return (
    <Screen hasBottomInset>
      <EmptyState
        icon="construct"
        tone="warning"
        title={strings.errorTitle}
        message={strings.errorMessage}
      >
        <Button icon="refresh" label={strings.tryAgain} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
