/* Books, web pages, drawings and notebooks. */

.doc-notice {
  padding: 0.7em 1em;
  border-radius: 10px;
  background: var(--text-tint);
  color: var(--text-ink);
  font-size: 0.875em;
}

.preview.preview-book {
  max-width: 38em;
  padding: 12px 24px 48px;
}

.doc-chapter:not([data-continued]) {
  margin-top: 2.5em;
  padding-top: 1.5em;
  border-top: 1px solid var(--line);
}

.doc-subtitle,
.doc-caption {
  color: var(--soft-ink);
}

.doc-subtitle {
  font-size: 1.15em;
}

.doc-caption,
.doc-notes {
  font-size: 0.875em;
}

.preview-book ol:has(.doc-number):not(.doc-notes) {
  list-style: none;
}

/* Word's own number replaces the list marker. */
li > .doc-number {
  display: inline-block;
  min-width: 1.5em;
  margin-inline-start: -1.5em;
  white-space: pre;
}

:is(.preview-book, .preview-html) :is(th, td) {
  vertical-align: top;
}

:is(.preview-book, .preview-html) :is(th, td) > :is(p, ul, ol) {
  margin-block: 0.2em;
}

/* Padding on an inline link widens it for a thumb without moving the lines apart. */
.preview-book :is(sup > a[href], a[href]:has(> sup), .doc-citation) {
  margin: 0 -8px;
  padding: 14px 10px;
  border-radius: 10px;
  font-weight: 700;
  text-decoration: none;
}

.doc-citation:not(sup *, :has(sup)) {
  font-size: 0.8em;
  line-height: 0;
  vertical-align: super;
}

:is(.preview-book, .preview-html) pre:not(.code-card > *) {
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--well);
}

/* These pictures were made for white paper, and many are black lines on nothing. */
[data-theme='dark'] :is(.preview-book, .preview-html, .preview-notebook) img {
  border-radius: 4px;
  background: #fff;
}

.preview-svg figure img {
  box-sizing: border-box;
  width: 100%;
  height: auto;
  max-height: calc(100vh - 48px);
  padding: 12px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: #fff;
}

.preview-svg figure.doc-all-white img {
  background: #808080;
}

.preview .picture-zoomed {
  display: block;
  max-height: calc(100vh - 48px);
  overflow: auto;
}

.preview .picture-zoomed > img {
  width: calc(3 * var(--unzoomed-width));
  max-width: none;
  height: auto;
  max-height: none;
}
