import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {FailureScreen} from './FailureScreen';

interface State {
  crash: {error: unknown} | null;
}

export class CrashGuard extends Component<PropsWithChildren, State> {
  override state: State = {crash: null};

  static getDerivedStateFromError(error: unknown): State {
    return {crash: {error}};
  }

  override render(): ReactNode {
    const {crash} = this.state;
    return crash ? (
      <FailureScreen
        fault="crash"
        error={crash.error}
        onRetry={() => this.setState({crash: null})}
      />
    ) : (
      this.props.children
    );
  }
}
