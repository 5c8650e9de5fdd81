import type { ReactElement } from 'react';

import { fileTypeOf } from '@foxleaf/core/items/fileTypes';
import { shownNameOf } from '@foxleaf/core/items/item';
import { LIMITS } from '@foxleaf/core/limits';
import { sizeLabel } from '@foxleaf/core/text/labels';

import { DocumentViewer } from './DocumentViewer';
import { FileCard } from './FileCard';
import { PdfViewer } from './PdfViewer';
import { openWith } from '../../actions/handOff';
import { showItemMenu } from '../../actions/itemActions';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useItem } from '../../stores/libraryStore';

const TOO_LONG = `Foxleaf shows text files of up to ${sizeLabel(LIMITS.editableBytes)}. Another app might open this one.`;

export function ViewerScreen({ route: { params } }: ScreenProps<'Viewer'>): ReactElement {
  const item = useItem(params.itemId);
  if (!item) return <Screen />;
  if (item.isTextual && item.sizeBytes <= LIMITS.editableBytes) {
    return <DocumentViewer item={item} query={params.query} />;
  }

  const isPdf = fileTypeOf(item).filter === 'pdfs';
  return (
    <Screen>
      <ScreenHeader
        title={shownNameOf(item)}
        right={
          <>
            {isPdf && (
              <IconButton icon="openWith" label="Open with…" onPress={() => openWith(item)} />
            )}
            <IconButton icon="more" label="More" onPress={() => showItemMenu(item)} />
          </>
        }
      />
      {isPdf ? (
        <PdfViewer
          key={`${item.storagePath} ${params.page}`}
          item={item}
          firstPage={params.page ?? item.lastPosition}
        />
      ) : (
        <FileCard
          key={item.storagePath}
          item={item}
          notice={item.isTextual ? TOO_LONG : undefined}
        />
      )}
    </Screen>
  );
}
