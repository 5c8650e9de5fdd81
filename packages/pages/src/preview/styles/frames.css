/* The rounded frames around code and tables. */

:where(.preview) .code-card {
  margin: var(--gap) 0;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--page);
  color: var(--ink);
  font-style: normal;
  text-align: left;
}

.code-strip {
  display: flex;
  align-items: center;
  height: 2.6em;
  padding-left: 14px;
  border-radius: 11px 11px 0 0;
  background: var(--well);
  color: var(--soft-ink);
  font: 700 0.75em var(--font-prose);
  -webkit-user-select: none;
  user-select: none;
}

.code-copy {
  min-width: 64px;
  height: 44px;
  margin-left: auto;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--accent);
  font: inherit;
  cursor: pointer;
}

.code-copy:active {
  opacity: 0.5;
}

.code-card > pre {
  margin: 0;
  padding: 10px 14px 12px;
  line-height: 1.55;
  tab-size: 4;
}

.preview pre code {
  padding: 0;
  background: none;
  font-size: inherit;
}

:where(.preview) .table-frame {
  margin: var(--gap) 0;
}

.table-ruled {
  border: 1px solid var(--line);
  border-radius: 12px;
}

/* A shade marks an edge with more behind it. Patches that scroll along cover it at either end. */
.table-ruled[tabindex] {
  --shade: color-mix(in srgb, var(--soft-ink) 30%, transparent);
  background:
    linear-gradient(var(--card) 0 0) left / 16px no-repeat local,
    linear-gradient(var(--card) 0 0) right / 16px no-repeat local,
    linear-gradient(to right, var(--shade), transparent) left / 14px no-repeat,
    linear-gradient(to left, var(--shade), transparent) right / 14px no-repeat var(--card);
}

@media screen {
  .table-ruled .wordy {
    min-width: 12em;
  }
}

.table-ruled > table {
  float: none;
  min-width: 100%;
  border-collapse: collapse;
  border-style: hidden;
  font-size: 0.92em;
  line-height: 1.45;
}

:where(.table-ruled) :is(th, td) {
  padding: 0.5em 0.8em;
  border: 1px solid var(--line);
}

:where(.table-ruled) th {
  background: var(--well);
}

:where(.table-ruled) th:where(:not([align])) {
  text-align: start;
}

:is(.code-card, .table-frame)[data-continued] {
  margin-top: 0;
  border-top: 0;
  border-top-left-radius: 0;
  border-top-right-radius: 0;
}

:is(.code-card, .table-frame)[data-continues] {
  margin-bottom: 0;
  border-bottom-left-radius: 0;
  border-bottom-right-radius: 0;
}

.code-card[data-continues] {
  border-bottom: 0;
}

.code-card[data-continued] > pre {
  padding-top: 0;
}

.code-card[data-continues] > pre {
  padding-bottom: 0;
}
