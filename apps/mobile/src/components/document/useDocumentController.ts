import { useState } from 'react';

import { DocumentController } from './DocumentController';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { closeScreen } from '../../navigation/navigate';

interface DocumentScreen {
  readonly controller: DocumentController;
  leave(): Promise<void>;
}

/** A screen's controller, and a Back that first collects the page's last edits and place. */
export function useDocumentController(isOpen: boolean): DocumentScreen {
  const [controller] = useState(() => new DocumentController());
  const leave = (): Promise<void> => controller.settle().then(closeScreen);
  useHardwareBack(isOpen, () => void leave());
  return { controller, leave };
}
