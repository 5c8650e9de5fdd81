import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import type { WebPageProps } from './parts';

/** Gives the page an origin for its blob workers. The name is reserved, and never resolves. */
const BASE_URL = 'https://foxleaf.invalid/';

/** iOS asks even about the HTML that it was given. Android asks only about leaving it. */
const isOwnHtml = ({ url, navigationType }: WebViewNavigation): boolean =>
  Platform.OS === 'ios' && url === BASE_URL && navigationType === 'other';

export function WebPage({ ref, html, title, onFrame, onGone }: WebPageProps): ReactElement {
  const view = useRef<WebView>(null);
  const source = useMemo(() => ({ html, baseUrl: BASE_URL }), [html]);

  useImperativeHandle(ref, () => ({
    post: (frame) => view.current?.postMessage(frame),
    focus: () => view.current?.requestFocus(),
  }));

  return (
    <WebView
      ref={view}
      source={source}
      accessibilityLabel={title}
      style={styles.page}
      onMessage={({ nativeEvent }) => onFrame(nativeEvent.data)}
      onRenderProcessGone={() => onGone()}
      onContentProcessDidTerminate={() => onGone()}
      // An address outside this list would go straight to the system's browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isOwnHtml}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      fraudulentWebsiteWarningEnabled={false}
      dataDetectorTypes={['none']}
      keyboardDisplayRequiresUserAction={false}
      hideKeyboardAccessoryView
      // The panes inside scroll. The page as a whole stays put, also when the keyboard opens.
      scrollEnabled={false}
      automaticallyAdjustContentInsets={false}
      setBuiltInZoomControls={false}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
