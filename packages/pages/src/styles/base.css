html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

/* The variables are unset until the look arrives, so the app's own page colour shows through. */
body {
  background: var(--page);
  color: var(--ink);
  font-family: var(--font-prose);
  font-size: var(--font-size);
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

::selection {
  background: var(--selection);
}

[data-reduce-motion='true'] *,
[data-reduce-motion='true'] ::before,
[data-reduce-motion='true'] ::after {
  animation: none !important;
  transition: none !important;
  scroll-behavior: auto !important;
}

.panes {
  display: flex;
  flex-direction: column;
  height: 100%;
  outline: none;
}

.panes[data-side-by-side='true'] {
  flex-direction: row;
}

/*
 * Containment keeps a key from laying out the other pane, and a note from covering the editor.
 * Size containment is on each pane's child: in WebKit, `height: 100%` inside a size-contained flex
 * item can resolve to `auto`, which leaves the editor as tall as its text and unable to scroll.
 */
.panes > * {
  position: relative;
  flex: 1 1 0;
  min-width: 0;
  min-height: 0;
  contain: content;
  scrollbar-color: var(--line) transparent;
}

/* Suggestions may hang over the preview. */
.panes > .source-pane {
  z-index: 1;
  contain: layout style;
}

.source-pane > .cm-editor {
  contain: size layout style;
}

.panes > .preview-pane {
  border: 0 solid var(--line);
  background: var(--card);
}

[data-theme='dark'] .panes[data-mode='preview'] > .preview-pane {
  background: var(--page);
}

.panes[data-mode='split'][data-side-by-side='false'] > .preview-pane {
  border-top-width: 1px;
}

.panes[data-mode='split'][data-side-by-side='true'] > .preview-pane {
  border-left-width: 1px;
}

.panes[data-mode='source'] > .preview-pane,
.panes[data-mode='preview'] > .source-pane {
  display: none;
}
