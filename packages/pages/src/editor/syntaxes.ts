import { syntaxHighlighting } from '@codemirror/language';
import { type Extension, StateEffect } from '@codemirror/state';
import { EditorView, highlightSpecialChars, lineNumbers, ViewPlugin } from '@codemirror/view';
import { classHighlighter } from '@lezer/highlight';

import { type Commands, getCommands } from './commands/commandTable';
import { directionPerLine } from './direction';
import { loadLanguage } from './highlight';
import { latexCompletion } from './latex/completion';
import { markupColouring } from './markup/colouring';
import { LATEX_RULES } from './markup/latexRules';
import { codeFences, verbatimBlocks } from './markup/literalBlocks';
import { MARKDOWN_RULES } from './markup/markdownRules';
import { suggestions } from './suggestions';

interface Syntax {
  readonly commands: Commands;
  readonly extension: Extension;
}

const prose = [directionPerLine, EditorView.editorAttributes.of({ class: 'cm-prose' })];

/** CodeMirror turns all of these off unless told otherwise. */
const typingHelp = EditorView.contentAttributes.of({
  spellcheck: 'true',
  autocorrect: 'on',
  autocapitalize: 'sentences',
  writingsuggestions: 'true',
});

const PROSE = new Map<string, Syntax>(
  Object.entries({
    text: { commands: getCommands('text'), extension: [prose, typingHelp] },
    markdown: {
      commands: getCommands('markdown'),
      extension: [prose, typingHelp, markupColouring(MARKDOWN_RULES, codeFences)],
    },
    latex: {
      commands: getCommands('latex'),
      extension: [
        prose,
        markupColouring(LATEX_RULES, verbatimBlocks),
        suggestions(latexCompletion),
      ],
    },
  }),
);

/** The text shows at once, and gains its colours when the languages have arrived. */
function codeColouring(name: string): Extension {
  return ViewPlugin.define((view) => {
    void loadLanguage(name).then((language) => {
      if (!language) return;
      const colouring = [language, syntaxHighlighting(classHighlighter)];
      view.dispatch({ effects: StateEffect.appendConfig.of(colouring) });
    });
    return {};
  });
}

export function syntaxOf(language: string): Syntax {
  return (
    PROSE.get(language) ?? {
      commands: getCommands('code'),
      extension: [lineNumbers(), highlightSpecialChars(), codeColouring(language)],
    }
  );
}
