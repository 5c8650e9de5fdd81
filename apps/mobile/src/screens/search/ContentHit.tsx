import { type ReactElement, useEffect, useState } from 'react';

import type { Hit, Snippet } from '@foxleaf/core/search/searchIndex';
import { snippetKey } from '@foxleaf/core/search/snippets';
import { countLabel } from '@foxleaf/core/text/labels';

import { Mark } from './Mark';
import { ItemCard } from '../../components/ItemCard';
import { openItem } from '../../navigation/navigate';
import { services } from '../../stores/services';

/** Holds the place of a snippet that is still being read. */
const TWO_BLANK_LINES = '\xa0\n\xa0';

function useSnippet(hit: Hit): Snippet | null {
  const [read, setRead] = useState<{ key: string; snippet: Snippet }>();
  useEffect(() => {
    const reading = new AbortController();
    const { signal } = reading;
    void services()
      .index.snippet(hit, signal)
      .then((snippet) => snippet && !signal.aborted && setRead({ key: snippetKey(hit), snippet }));
    return () => reading.abort();
  }, [hit]);
  return read?.key === snippetKey(hit) ? read.snippet : null;
}

async function openAtHit(hit: Hit): Promise<void> {
  const snippet = hit.item.isTextual ? null : await services().index.snippet(hit);
  openItem(hit.item, { query: hit.query, page: snippet?.page ?? undefined });
}

export function ContentHit({ hit }: { readonly hit: Hit }): ReactElement {
  const snippet = useSnippet(hit);
  const page = snippet?.page ?? null;
  const matches = countLabel(hit.count, 'match', 'matches');
  return (
    <ItemCard
      item={hit.item}
      body={
        snippet ? (
          <>
            {snippet.before}
            <Mark>{snippet.match}</Mark>
            {snippet.after}
          </>
        ) : (
          TWO_BLANK_LINES
        )
      }
      spokenBody={snippet ? snippet.before + snippet.match + snippet.after : ''}
      meta={page === null ? matches : `${matches} · page ${page + 1}`}
      onPress={() => void openAtHit(hit)}
    />
  );
}
