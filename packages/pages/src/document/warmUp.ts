import type { Panes } from './panes';
import { createEditor } from '../editor/createEditor';
import { cursorPlace } from '../editor/place';
import { createPreview } from '../preview/createPreview';
import { markdownFormat } from '../preview/markdown/markdownFormat';
import type { Channel } from '../protocol/channel';
import type { DocumentHost } from '../protocol/document';

const SAMPLE = [
  '# A',
  'A **b** *c* `d` [e](f) $x^2$',
  '- a\n- [ ] b',
  '$$\\sum_n \\frac{1}{n}$$',
  '| a |\n| - |\n| b |',
  '> a',
  '```\na\n```',
].join('\n\n');

/**
 * Has a waiting page compile its code and decode its fonts, which the first note would otherwise
 * wait for. The sample is drawn and removed within one task, so it is never painted.
 */
export function warmUp(app: Channel<DocumentHost>, panes: Panes): void {
  panes.arrange('split', false);
  const sample = { text: SAMPLE, language: 'markdown', editable: true, wrap: true, position: 0 };
  const { view } = createEditor(panes.source, sample, []);
  const preview = createPreview({
    pane: panes.preview,
    kind: 'markdown',
    format: markdownFormat,
    source: view.state.doc,
    app,
    onScroll() {},
    onTick: null,
  });
  preview.setVisible(true);
  // Asking each pane for its place makes it lay out now.
  preview.topPosition();
  cursorPlace(view);
  preview.close();
  view.destroy();
  panes.arrange('source', false);
}
