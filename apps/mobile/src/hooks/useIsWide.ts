import { useWindowDimensions } from 'react-native';

const THREE_COLUMNS_FROM = 1000;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= THREE_COLUMNS_FROM;
}
