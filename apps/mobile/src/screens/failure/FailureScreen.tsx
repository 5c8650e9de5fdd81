import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

interface FailureScreenProps {
  readonly title: string;
  readonly text: string;
  readonly action: string;
  onAction(): void;
}

export function FailureScreen({ title, text, action, onAction }: FailureScreenProps): ReactElement {
  return (
    <Screen>
      <EmptyState mood="puzzled" title={title} text={text}>
        <Button label={action} icon="retry" onPress={onAction} />
      </EmptyState>
    </Screen>
  );
}
