import { useLayoutEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { DocumentController } from '../../components/document/DocumentController';

/**
 * Tells the page whether the window is landscape. A keyboard takes height but never width, so the
 * shape is judged by the greatest height seen at the current width.
 */
export function useSideBySide(controller: DocumentController): boolean {
  const { width, height } = useWindowDimensions();
  const [shape, setShape] = useState({ width, height });
  if (width !== shape.width || height > shape.height) setShape({ width, height });

  const sideBySide = shape.width > shape.height;
  useLayoutEffect(() => controller.arrange({ sideBySide }), [controller, sideBySide]);
  return sideBySide;
}
