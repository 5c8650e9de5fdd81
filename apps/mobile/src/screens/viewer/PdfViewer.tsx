import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Item } from '@foxleaf/core/items/item';

import { PageBar } from './PageBar';
import { usePageSwipe } from './usePageSwipe';
import { openLink, openWith } from '../../actions/handOff';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import type { PdfViewHandle } from '../../device/parts';
import { useIsShort } from '../../hooks/useIsShort';
import { useTheme } from '../../hooks/useTheme';
import { services } from '../../stores/services';
import { space } from '../../theme/metrics';

interface Props {
  readonly item: Item;
  /** From 0. */
  readonly firstPage: number;
}

export function PdfViewer({ item, firstPage }: Props): ReactElement {
  const { colors } = useTheme();
  const sideways = useIsShort();
  const { device, library } = services();
  const view = useRef<PdfViewHandle>(null);
  const [pageCount, setPageCount] = useState(0);
  const [page, setPage] = useState(firstPage);
  const [zoomed, setZoomed] = useState(false);
  const [failed, setFailed] = useState(false);

  const turnTo = (index: number): void => {
    if (index >= 0 && index < pageCount) view.current?.showPage(index);
  };
  const swipe = usePageSwipe(page, !zoomed, turnTo);

  const arriveAt = (index: number): void => {
    setPage(index);
    library.rememberPosition(item.id, index);
  };

  // A page that cannot be remembered now is written with the next change.
  useEffect(() => () => void library.flush().catch(() => undefined), [library]);

  if (failed) {
    return (
      <EmptyState
        mood="puzzled"
        title="Can't display this PDF"
        text="It may be damaged, or locked with a password. Another app might open it."
      >
        <Button label="Open with…" icon="openWith" onPress={() => openWith(item)} />
      </EmptyState>
    );
  }

  return (
    <View style={[styles.viewer, sideways && styles.sideways]}>
      <GestureDetector gesture={swipe}>
        <View style={[styles.desk, { backgroundColor: colors.well }]}>
          <device.PdfView
            ref={view}
            path={item.storagePath}
            firstPage={firstPage}
            onLoad={setPageCount}
            onPage={arriveAt}
            onZoom={setZoomed}
            onLink={(url) => void openLink(url)}
            onError={() => setFailed(true)}
          />
          {pageCount === 0 && (
            <View style={StyleSheet.absoluteFill}>
              <Loading label="Opening…" />
            </View>
          )}
        </View>
      </GestureDetector>
      <PageBar page={page} pageCount={pageCount} upright={sideways} onTurn={turnTo} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  sideways: { flexDirection: 'row' },
  desk: { flex: 1, padding: space.sm },
});
