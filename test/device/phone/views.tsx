import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import { disk, IOS, pathAt } from './disk';
import { webPageDouble } from '../../support/doubles/pages';

const Page = webPageDouble();

export const webViewCommands = { requestFocus: jest.fn(), injectJavaScript: jest.fn() };

export function WebView({ ref, ...props }) {
  const page = useRef(null);
  useImperativeHandle(ref, () => ({
    postMessage: (frame) => page.current.post(frame),
    ...webViewCommands,
  }));
  const request = { url: props.source.baseUrl, navigationType: 'other' };
  const gone = IOS ? props.onContentProcessDidTerminate : props.onRenderProcessGone;
  return (
    <View testID="webview" {...props}>
      {(!IOS || props.onShouldStartLoadWithRequest(request)) && (
        <Page
          ref={page}
          onFrame={(data) => props.onMessage({ nativeEvent: { data } })}
          onGone={() => gone({ nativeEvent: {} })}
        />
      )}
    </View>
  );
}

/** It reads files of the form `%PDF 3 pages`. Pages count from 1, as in the library. */
export function Pdf({ ref, ...props }) {
  const [page, setPage] = useState(props.page);
  const pageCount = Number(/^%PDF (\d+) pages/.exec(disk.read(pathAt(props.source.uri)))?.[1]);
  useImperativeHandle(ref, () => ({ setPage }));

  const loaded = useEffectEvent(() => {
    if (pageCount) props.onLoadComplete(pageCount, props.source.uri, { width: 595, height: 842 });
    else props.onError(new Error('Password required or incorrect password.'));
  });
  const turned = useEffectEvent(() => pageCount && props.onPageChanged(page, pageCount));
  useEffect(() => void loaded(), []);
  useEffect(() => void turned(), [page]);

  return <View testID="native-pdf" {...props} />;
}
