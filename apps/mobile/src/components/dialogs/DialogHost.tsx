import type { ReactElement } from 'react';

import { DetailsSheet } from './DetailsSheet';
import { Dialog } from './Dialog';
import { MenuSheet } from './MenuSheet';
import { TextDialog } from './TextDialog';
import { useDialogStore } from '../../stores/dialogStore';
import { AppText } from '../AppText';

export function DialogHost(): ReactElement | null {
  const { latest, visible, serial } = useDialogStore();
  switch (latest?.type) {
    case undefined:
      return null;
    case 'menu':
      return <MenuSheet key={serial} visible={visible} menu={latest} />;
    case 'details':
      return <DetailsSheet key={serial} visible={visible} itemId={latest.itemId} />;
    case 'text':
      return (
        <TextDialog key={serial} visible={visible} question={latest} onAnswer={latest.answer} />
      );
    case 'confirm':
      return (
        <Dialog
          key={serial}
          visible={visible}
          title={latest.title}
          verb={latest.verb}
          destructive={latest.destructive}
          onConfirm={() => latest.answer(true)}
        >
          <AppText tone="softInk">{latest.message}</AppText>
        </Dialog>
      );
  }
}
