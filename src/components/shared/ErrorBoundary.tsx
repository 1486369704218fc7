import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reporter } from '@/platform/services';

import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollColumn } from './ScrollColumn';

interface ErrorBoundaryProps {
  reporter: Reporter;
  children: ReactNode;
}

/** Reports a render error and offers to mount `children` afresh. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.reporter.recordError(error, 'render');
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onReset={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onReset }: { onReset(): void }) {
  const { t } = useTranslation();
  return (
    <Backdrop>
      <ScrollColumn>
        <EmptyState
          icon="alert-octagon"
          tone="danger"
          title={t('state.crashTitle')}
          message={t('state.crashMessage')}
        >
          <Button label={t('state.crashAction')} onPress={onReset} />
        </EmptyState>
      </ScrollColumn>
    </Backdrop>
  );
}
