import 'react-native';

/** Props that a browser acts on and a phone ignores. */
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
    onContextMenu?: (event: { preventDefault(): void }) => void;
    onKeyDownCapture?: (event: { nativeEvent: { key: string } }) => void;
  }
}
