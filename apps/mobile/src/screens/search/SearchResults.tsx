import { memo, type ReactElement, useMemo } from 'react';

import type { Answer } from '@foxleaf/core/search/liveSearch';
import type { Hit } from '@foxleaf/core/search/searchIndex';
import { startOf } from '@foxleaf/core/text/excerpt';

import { ResultList, type ResultRow } from './ResultList';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { useSearchStore } from '../../stores/searchStore';

const QUOTED_LENGTH = 40;

function group(label: string, type: 'name' | 'content', hits: readonly Hit[]): ResultRow[] {
  return hits.length > 0 ? [{ type: 'heading', label }, ...hits.map((hit) => ({ type, hit }))] : [];
}

export const SearchResults = memo(function SearchResults({
  answer: { query, filter, names, contents, unsearched },
}: {
  readonly answer: Answer;
}): ReactElement {
  const setFilter = useSearchStore((state) => state.setFilter);
  const rows = useMemo(
    () => [
      ...group('Name matches', 'name', names),
      ...group('Content matches', 'content', contents),
    ],
    [names, contents],
  );

  if (rows.length > 0) return <ResultList key={`${filter} ${query}`} rows={rows} />;
  if (unsearched > 0) return <Loading label="Searching…" />;

  const quoted = `“${startOf(query, QUOTED_LENGTH)}”`;
  return (
    <EmptyState
      mood="sniffing"
      title="Nothing found"
      text={
        filter === 'all'
          ? `No name or text holds ${quoted}. Try fewer words, or another spelling.`
          : `No file of this kind holds ${quoted}.`
      }
    >
      {filter !== 'all' && (
        <Button label="Look in every file" variant="secondary" onPress={() => setFilter('all')} />
      )}
    </EmptyState>
  );
});
