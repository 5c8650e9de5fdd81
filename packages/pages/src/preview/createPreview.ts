import './styles/prose.css';
import './styles/frames.css';
import './styles/pieces.css';

import { delay } from '@foxleaf/core/async/pacing';
import { createSerial } from '@foxleaf/core/async/serial';

import { Finder } from './find/finder';
import type { EditedSpan, FormatHost } from './format';
import { enablePictureZoom } from './pictureZoom';
import type { Preview, PreviewOptions } from './preview';
import { printableHtml } from './print';
import { wholeCode } from './render/code';
import { createPictureSource } from './render/pictures';
import { create } from './render/piece';
import { renderBlock, type RenderSetting } from './render/renderBlock';
import { ANCHOR_PREFIX } from './render/sanitise';
import { handleTaps } from './taps';
import { joinSpans } from './view/edits';
import { Stage } from './view/stage';
import type { Place } from './view/viewport';

/** What waits for the next frame, or for the pane to be shown. */
interface Due {
  span?: EditedSpan;
  refresh?: true;
  redraw?: true;
  goal?: Place;
  move?: () => void;
}

const NO_CHANGE: EditedSpan = { from: 0, oldTo: 0, newTo: 0 };

export function createPreview(options: PreviewOptions): Preview {
  const { app, kind, format, onScroll, onTick } = options;
  let { source } = options;
  let visible = false;
  let frame = 0;
  let due: Due = {};
  /** Repeated when a loaded picture shifts the layout. Cleared by a user scroll or an edit. */
  let lastJump: (() => void) | undefined;

  const linkedText: FormatHost['linkedText'] = (reference) => app.ask('linkedText', reference);
  const content = format(source, { linkedText, refresh: () => defer({ refresh: true }) });
  const inTurn = createSerial();
  const setting: RenderSetting = {
    pictures: createPictureSource(
      (reference) => content.picture?.(reference) ?? app.ask('linkedPicture', reference),
    ),
    tickable: onTick !== null,
    themed: true,
    schedule: (draw, figure) =>
      inTurn(async () => {
        await delay(0).then(stage.rest.reached);
        if (figure.isConnected) await draw();
      }),
  };

  const article = create('article', `preview preview-${kind}`);
  article.setAttribute('aria-label', 'Preview');
  const stage: Stage = new Stage(article, content, {
    ready,
    onScroll() {
      lastJump = undefined;
      onScroll();
    },
    onRest: () => finder.recount(),
    draw(block, outdated) {
      const { element, finished } = renderBlock(block, setting, outdated);
      finder.decorate(element);
      void finished.then(() => {
        finder.decorate(element);
        if (lastJump && !outdated && element.querySelector('.picture')) defer({ move: lastJump });
      });
      return element;
    },
  });
  const { strip, viewport } = stage;
  const finder = new Finder(content, strip, {
    report: (status) => app.tell('found', status),
    reveal(position, pick) {
      lastJump = () => stage.reveal(position, pick);
      move(lastJump);
      onScroll();
    },
  });
  options.pane.append(stage.scroller);

  function defer(work: Due): void {
    Object.assign(due, work);
    if (visible) frame ||= requestAnimationFrame(ready);
  }

  function applyEdits(): void {
    const { span, refresh } = due;
    if (!span && !refresh) return;
    due.span = due.refresh = undefined;
    if (span) content.edit(source, span);
    finder.edited(span ?? NO_CHANGE);
    viewport.edited(span ?? NO_CHANGE);
  }

  function ready(): boolean {
    if (!visible || !frame) return visible;
    cancelAnimationFrame(frame);
    frame = 0;
    stage.rest.disturb();
    applyEdits();
    const { redraw, goal, move: pendingMove, ...later } = due;
    due = later;
    if (redraw) strip.redraw();
    viewport.resized(goal);
    pendingMove?.();
    return true;
  }

  function move(scroll: () => void): void {
    if (!visible || frame) return defer({ move: scroll });
    stage.rest.disturb();
    scroll();
  }

  enablePictureZoom(article);
  handleTaps(article, {
    follow: (target) => app.tell('follow', target),
    copy(card) {
      ready();
      app.tell('copy', wholeCode(card, content, strip.blockAround(card)?.to ?? Infinity));
    },
    tick(box, offsetInBlock) {
      ready();
      const from = strip.blockAround(box)?.from ?? NaN;
      const offset = from + offsetInBlock;
      // A note's own HTML can name any offset.
      if (offset > 0 && /^\[[ x]\]$/i.test(source.sliceString(offset - 1, offset + 2))) {
        onTick?.(offset);
      }
    },
    goToAnchor(id) {
      ready();
      const position = /^(top)?$/i.test(id) ? (content.anchor(id) ?? 0) : content.anchor(id);
      if (position === null) return;
      const name = CSS.escape(ANCHOR_PREFIX + id);
      const target = (block: Element) => block.querySelector(`#${name}, [name=${name}]`);
      lastJump = () => stage.reveal(position, target, 0.02);
      move(lastJump);
      onScroll();
    },
  });

  return {
    edit(edited, span) {
      source = edited;
      lastJump = undefined;
      defer({ span: due.span ? joinSpans(due.span, span) : span });
    },
    setVisible(showing) {
      if (showing === visible) return;
      visible = showing;
      cancelAnimationFrame(frame);
      frame = 0;
      viewport.forgetLayout();
      defer({});
    },
    topPosition() {
      ready();
      return viewport.topPosition;
    },
    scrollTo(position, depth = 0) {
      const idle = frame === 0;
      viewport.setTyping(false);
      lastJump = () => viewport.show(position, depth);
      defer({ goal: { position, depth }, move: undefined });
      // Scroll sync must not lag a frame behind the other pane.
      if (idle) ready();
    },
    keepInView(position) {
      if (!visible) return;
      // Rendering before the frame starts lets both panes share one layout pass.
      const isFirstKeyOfFrame = due.move === undefined;
      if (isFirstKeyOfFrame) applyEdits();
      defer({ move: () => viewport.keepInView(position) });
    },
    find(query, from) {
      if (query) applyEdits();
      finder.find(query, from);
    },
    stepFind(direction) {
      applyEdits();
      void finder.step(direction);
    },
    async outline() {
      applyEdits();
      await content.finish();
      return content.outline();
    },
    restyle() {
      viewport.forgetLayout();
      defer({ redraw: true });
    },
    printableHtml(title) {
      const copy = format(source, { linkedText, refresh() {} });
      const sheet = { title, className: article.className, pictures: setting.pictures };
      return printableHtml(copy, sheet).finally(() => copy.close());
    },
    close() {
      visible = false;
      finder.close();
      stage.close();
      content.close();
    },
  };
}
