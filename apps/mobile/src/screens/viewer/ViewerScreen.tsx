import type { ReactElement } from 'react';

import { fileTypeOf } from '@foxleaf/core/items/fileTypes';
import { LIMITS } from '@foxleaf/core/limits';
import { sizeLabel } from '@foxleaf/core/text/labels';

import { BookViewer } from './BookViewer';
import { DocumentViewer } from './DocumentViewer';
import { FileCard } from './FileCard';
import { FileScreen } from './FileScreen';
import { PdfViewer } from './PdfViewer';
import { openWith } from '../../actions/handOff';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useItem } from '../../stores/libraryStore';

const TOO_LONG = `Foxleaf shows text files of up to ${sizeLabel(LIMITS.editableBytes)}. Another app might open this one.`;

export function ViewerScreen({ route: { params } }: ScreenProps<'Viewer'>): ReactElement {
  const item = useItem(params.itemId);
  if (!item) return <Screen />;
  if (item.isTextual && item.sizeBytes <= LIMITS.editableBytes) {
    return <DocumentViewer item={item} query={params.query} />;
  }

  const { book, filter } = fileTypeOf(item);
  if (book) {
    return (
      <BookViewer key={`${item.storagePath} ${params.query}`} item={item} query={params.query} />
    );
  }
  if (filter === 'pdfs') {
    const handOff = (
      <IconButton icon="openWith" label="Open with…" onPress={() => openWith(item)} />
    );
    return (
      <FileScreen item={item} action={handOff}>
        <PdfViewer
          key={`${item.storagePath} ${params.page}`}
          item={item}
          firstPage={params.page ?? item.lastPosition}
        />
      </FileScreen>
    );
  }
  return (
    <FileScreen item={item}>
      <FileCard key={item.storagePath} item={item} notice={item.isTextual ? TOO_LONG : undefined} />
    </FileScreen>
  );
}
