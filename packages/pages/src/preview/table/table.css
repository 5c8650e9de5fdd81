/* A CSV is one sheet, which scrolls both ways as a whole. */

.preview-scroller:has(> * > .preview-table) {
  overflow-x: auto;
}

.preview.preview-table {
  width: max-content;
  min-width: 100%;
  max-width: none;
  margin: 0;
  padding: 0;
}

.preview.preview-table.preview-pinned {
  position: sticky;
  z-index: 1;
  top: 0;
  visibility: hidden;
  -webkit-user-select: none;
  user-select: none;
}

.preview-table p {
  position: sticky;
  left: 16px;
  box-sizing: border-box;
  max-width: calc(100vw - 32px);
  margin: 0.5em 16px;
  white-space: pre-wrap;
}

.preview-table p:first-child:not(.doc-notice) {
  font-weight: 800;
}

.preview-table .table-frame {
  margin: 0;
  overflow: visible;
  border: 0;
  border-radius: 0;
}

.preview-table .table-frame > table {
  border-collapse: separate;
  border-spacing: 0;
  font-size: 0.875em;
  table-layout: fixed;
}

.preview-table :is(th, td),
.preview-table tr::before {
  border: solid var(--line);
  border-width: 0 1px 1px 0;
  vertical-align: baseline;
  white-space: pre-wrap;
  unicode-bidi: plaintext;
}

.preview-table tr::before {
  content: attr(data-number);
  display: table-cell;
  background: color-mix(in srgb, var(--well) 45%, transparent);
  color: var(--soft-ink);
  font-size: 0.8em;
  text-align: center;
}

.preview-table thead tr::before {
  background: var(--well);
}
