import {
  acceptCompletion,
  autocompletion,
  completionKeymap,
  type CompletionSource,
  selectedCompletion,
} from '@codemirror/autocomplete';
import { type Extension, Prec } from '@codemirror/state';
import { type Command, keymap } from '@codemirror/view';

/** After a name that is typed in full, such as `\maketitle`, Enter means a new line. */
const acceptUnlessTyped: Command = (view) => {
  const label = selectedCompletion(view.state)?.label ?? '';
  const { head } = view.state.selection.main;
  const typed = view.state.sliceDoc(Math.max(0, head - label.length), head);
  return typed !== label && acceptCompletion(view);
};

export function suggestions(source: CompletionSource): Extension {
  return [
    autocompletion({
      override: [source],
      icons: false,
      defaultKeymap: false,
      maxRenderedOptions: 20,
    }),
    Prec.highest(
      keymap.of([
        { key: 'Enter', run: acceptUnlessTyped },
        { key: 'Tab', run: acceptCompletion },
        ...completionKeymap.filter(({ key }) => key !== 'Enter'),
      ]),
    ),
  ];
}
