import { memo, type ReactElement, useMemo } from 'react';

import { recentItems } from '@foxleaf/core/search/recent';

import { ResultList, type ResultRow } from './ResultList';
import { EmptyState } from '../../components/EmptyState';
import type { FilterChoice } from '../../components/FilterChips';
import { useLibraryStore } from '../../stores/libraryStore';

export const RecentItems = memo(function RecentItems({
  filter,
}: {
  readonly filter: FilterChoice;
}): ReactElement {
  const items = useLibraryStore((state) => state.items);
  const rows = useMemo(
    () => recentItems(items, filter).map((item): ResultRow => ({ type: 'recent', item })),
    [items, filter],
  );

  if (rows.length > 0) {
    return <ResultList key={filter} rows={[{ type: 'heading', label: 'Recent' }, ...rows]} />;
  }
  return (
    <EmptyState
      mood="welcoming"
      title={items.length > 0 ? 'No such files yet' : 'Find any phrase'}
      text="Search looks through the names and the text of your notes, code and PDFs. Add some in the Library."
    />
  );
});
