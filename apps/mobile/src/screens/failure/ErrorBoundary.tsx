import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';
import { saveEverything } from '../../stores/connect';
import { dismissDialog } from '../../stores/dialogStore';

const NEWS = {
  saving: 'Saving your words…',
  saved: 'Everything you wrote is saved.',
  unsaved:
    "Some text couldn't be saved yet. Keep Foxleaf open, and try again from the note marked Unsaved.",
};

interface BoundaryState {
  /** How saving went after a screen failed. Null while all is well. */
  readonly rescue: keyof typeof NEWS | null;
}

/** A class, because React offers no hook for this. */
export class ErrorBoundary extends Component<{ readonly children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { rescue: null };

  static getDerivedStateFromError(): BoundaryState {
    return { rescue: 'saving' };
  }

  override componentDidCatch(): void {
    dismissDialog();
    void saveEverything().then((saved) =>
      this.setState(({ rescue }) => ({ rescue: rescue && (saved ? 'saved' : 'unsaved') })),
    );
  }

  override render(): ReactNode {
    const { rescue } = this.state;
    if (!rescue) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        text={NEWS[rescue]}
        action="Back to the Library"
        onAction={() => this.setState({ rescue: null })}
      />
    );
  }
}
