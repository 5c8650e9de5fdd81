import { type ReactElement, useState } from 'react';

import type { Item } from '@foxleaf/core/items/item';
import { LIMITS } from '@foxleaf/core/limits';

import { DocumentViewer } from './DocumentViewer';
import { FileCard } from './FileCard';
import { FileScreen } from './FileScreen';
import { Button } from '../../components/Button';
import { BOOK_FAULTS } from '../../components/document/bookFaults';

interface Props {
  readonly item: Item;
  /** A search result skips the card, and opens at its hit. */
  readonly query?: string;
}

export function BookViewer({ item, query }: Props): ReactElement {
  const [reading, setReading] = useState(query !== undefined);
  const [fault, setFault] = useState(
    item.sizeBytes > LIMITS.extractableBytes ? BOOK_FAULTS.tooLarge : undefined,
  );
  if (reading && !fault) return <DocumentViewer item={item} query={query} onFailure={setFault} />;
  return (
    <FileScreen item={item}>
      <FileCard item={item} notice={fault}>
        {!fault && <Button label="Read here" icon="book" onPress={() => setReading(true)} />}
      </FileCard>
    </FileScreen>
  );
}
