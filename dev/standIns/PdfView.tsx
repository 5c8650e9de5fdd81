import type { PDFDocumentProxy } from 'pdfjs-dist';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { PdfViewProps } from '@foxleaf/mobile/src/device/parts';
import { Zoomable } from '@foxleaf/mobile/src/screens/viewer/Zoomable';

import { drawPage, loadPdf } from './pdfjs';

export function PdfView({ ref, path, firstPage, ...events }: PdfViewProps): ReactElement {
  const sheet = useRef<HTMLDivElement>(null);
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [page, setPage] = useState(firstPage);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);

  function showPage(index: number): void {
    setPage(index);
    events.onPage(index);
  }
  useImperativeHandle(ref, () => ({ showPage }));

  const failed = useEffectEvent(() => events.onError());
  const loaded = useEffectEvent((opened: PDFDocumentProxy) => {
    setPdf(opened);
    events.onLoad(opened.numPages);
    showPage(Math.min(page, opened.numPages - 1));
  });

  useEffect(() => {
    let wanted = true;
    const loading = loadPdf(path);
    loading
      .then((task) => task.promise)
      .then(
        (opened) => wanted && loaded(opened),
        () => wanted && failed(),
      );
    return () => {
      wanted = false;
      loading.then((task) => task.destroy()).catch(() => undefined);
    };
  }, [path]);

  useEffect(() => {
    if (!pdf || width * height === 0) return;
    let wanted = true;
    const density = devicePixelRatio * zoom;
    drawPage(pdf, page, { width: width * density, height: height * density }).then(
      (canvas) => {
        Object.assign(canvas, { role: 'img', ariaLabel: `Page ${page + 1}` });
        Object.assign(canvas.style, { width: '100%', height: '100%', objectFit: 'contain' });
        if (wanted) sheet.current?.replaceChildren(canvas);
      },
      () => wanted && failed(),
    );
    return () => void (wanted = false);
  }, [pdf, page, width, height, zoom]);

  function zoomed(scale: number): void {
    setZoom(scale);
    events.onZoom(scale > 1);
  }

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Zoomable onScale={zoomed}>
        <div ref={sheet} style={{ position: 'absolute', inset: 0 }} />
      </Zoomable>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
