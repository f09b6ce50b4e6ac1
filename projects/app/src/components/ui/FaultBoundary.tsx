import { Component, type ReactNode } from 'react';
import { TriangleAlert } from '../../lib/icons';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface State {
  fault?: string;
}

export class FaultBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { fault: String(error).slice(0, 300) };
  }

  override render(): ReactNode {
    if (this.state.fault === undefined) return this.props.children;
    return (
      <EmptyState
        icon={TriangleAlert}
        title="This screen had a fault"
        message={`What you saved is kept. ${this.state.fault}`}
      >
        <Button label="Try again" onPress={() => this.setState({ fault: undefined })} />
      </EmptyState>
    );
  }
}
