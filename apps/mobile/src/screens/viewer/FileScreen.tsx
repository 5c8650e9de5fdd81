import type { ReactElement, ReactNode } from 'react';

import { type Item, shownNameOf } from '@foxleaf/core/items/item';

import { showItemMenu } from '../../actions/itemActions';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

interface Props {
  readonly item: Item;
  /** A further button in the header. */
  readonly action?: ReactNode;
  readonly children: ReactNode;
}

/** The Viewer's frame around a file that has no document page. */
export function FileScreen({ item, action, children }: Props): ReactElement {
  return (
    <Screen>
      <ScreenHeader
        title={shownNameOf(item)}
        right={
          <>
            {action}
            <IconButton icon="more" label="More" onPress={() => showItemMenu(item)} />
          </>
        }
      />
      {children}
    </Screen>
  );
}
