import { Component, type ReactNode } from 'react';
import { Button } from '../Button';
import { ScrollScreen } from '../layouts/ScrollScreen';
import { MessageCard } from './MessageCard';

interface CrashBoundaryProps {
  header?: ReactNode;
  children: ReactNode;
}

/** Catches a render error, or a failed download of a screen's code. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <ScrollScreen header={this.props.header}>
        <MessageCard
          icon="alert-circle-outline"
          title="This screen couldn’t open"
          message="Nothing you saved is lost. Check your connection, then try again."
        >
          <Button label="Try again" variant="primary" onPress={() => this.setState({ hasFailed: false })} />
        </MessageCard>
      </ScrollScreen>
    );
  }
}
