import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { PdfViewProps } from './parts';
import { uriOf } from './sandbox';

const FIT_WHOLE_PAGE = 2;
/** The reported scale is a quotient of sizes, and seldom returns to exactly 1. */
const ZOOMED_FROM = 1.05;

/**
 * A changed prop reloads the document on Android, and a resize sends iOS back to the last page
 * that it was told. So the native view's props are frozen, and each size gets a view of its own.
 */
export function PdfView({ ref, path, firstPage, ...events }: PdfViewProps): ReactElement {
  const view = useRef<PdfRef>(null);
  const current = useRef(firstPage);
  const [frozen, setFrozen] = useState({ width: 0, height: 0, page: firstPage });
  const { width, height, page } = frozen;

  useImperativeHandle(ref, () => ({ showPage: (index) => view.current?.setPage(index + 1) }));

  const resize = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width === width && layout.height === height) return;
    setFrozen({ width: layout.width, height: layout.height, page: current.current });
    events.onZoom(false);
  };

  return (
    <View testID="pdf-frame" style={styles.frame} onLayout={resize}>
      {width > 0 && height > 0 && (
        <Pdf
          key={`${width}×${height}`}
          ref={view}
          source={{ uri: uriOf(path) }}
          page={page + 1}
          style={[styles.pages, { width, height }]}
          enablePaging
          horizontal
          fitPolicy={FIT_WHOLE_PAGE}
          maxScale={5}
          renderActivityIndicator={() => <View />}
          onLoadComplete={(pageCount) => events.onLoad(pageCount)}
          onPageChanged={(number) => {
            current.current = number - 1;
            events.onPage(current.current);
          }}
          onScaleChanged={(scale) => events.onZoom(scale >= ZOOMED_FROM)}
          onPressLink={events.onLink}
          onError={() => events.onError()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  pages: { position: 'absolute', backgroundColor: 'transparent' },
});
