import { EditorView } from '@codemirror/view';

export const editorTheme = EditorView.theme({
  '&': { height: '100%' },
  '&.cm-focused': { outline: 'none' },
  '.cm-scroller': {
    overflow: 'auto',
    overscrollBehavior: 'contain',
    fontFamily: 'var(--font-mono)',
    fontVariantLigatures: 'none',
    lineHeight: '1.6',
  },
  '& .cm-content': { padding: '12px 0 32px', caretColor: 'var(--accent)' },
  '.cm-line': {
    paddingInline: 'calc(var(--margin, 4px) + var(--hang, 0px)) var(--margin, 12px)',
    textIndent: 'calc(0px - var(--hang, 0px))',
  },
  '&.cm-prose': { '--margin': '20px' },
  '&.cm-prose .cm-lineWrapping': { paddingInline: 'max(0px, 50% - 26em)' },
  '.cm-placeholder, .cm-specialChar': { color: 'var(--soft-ink)' },

  '.cm-gutters': { border: 'none', background: 'var(--page)', color: 'var(--soft-ink)' },
  '.cm-lineNumbers .cm-gutterElement': {
    padding: '0 8px 0 12px',
    fontSize: '0.8em',
    lineHeight: '2',
  },

  mark: {
    borderRadius: '3px',
    background: 'var(--text-tint)',
    boxShadow: '0 0 0 1px var(--mark)',
    color: 'var(--ink)',
  },
  'mark.cm-current-match': { background: 'var(--mark)', color: 'var(--on-mark)' },

  '.cm-tooltip.cm-tooltip-autocomplete': {
    overflow: 'hidden',
    border: '1px solid var(--line)',
    borderRadius: '12px',
    background: 'var(--card)',
    '& > ul': { maxHeight: '198px', fontFamily: 'var(--font-mono)' },
    '& > ul > li': { padding: '0 16px', lineHeight: '44px' },
    '& > ul > li[aria-selected]': { background: 'var(--latex-tint)', color: 'var(--latex-ink)' },
  },
  '.cm-completionMatchedText': { fontWeight: '700', textDecoration: 'none' },
  '.cm-completionDetail': { color: 'var(--soft-ink)', fontStyle: 'normal' },
});
