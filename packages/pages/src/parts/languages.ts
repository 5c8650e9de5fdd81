import type { StreamParser } from '@codemirror/language';
import * as cFamily from '@codemirror/legacy-modes/mode/clike';
import { cmake } from '@codemirror/legacy-modes/mode/cmake';
import { css, sCSS } from '@codemirror/legacy-modes/mode/css';
import { diff } from '@codemirror/legacy-modes/mode/diff';
import { dockerFile } from '@codemirror/legacy-modes/mode/dockerfile';
import { go } from '@codemirror/legacy-modes/mode/go';
import { groovy } from '@codemirror/legacy-modes/mode/groovy';
import { haskell } from '@codemirror/legacy-modes/mode/haskell';
import { javascript, json, typescript } from '@codemirror/legacy-modes/mode/javascript';
import { julia } from '@codemirror/legacy-modes/mode/julia';
import { lua } from '@codemirror/legacy-modes/mode/lua';
import { octave } from '@codemirror/legacy-modes/mode/octave';
import { perl } from '@codemirror/legacy-modes/mode/perl';
import { powerShell } from '@codemirror/legacy-modes/mode/powershell';
import { properties } from '@codemirror/legacy-modes/mode/properties';
import { protobuf } from '@codemirror/legacy-modes/mode/protobuf';
import { python } from '@codemirror/legacy-modes/mode/python';
import { r } from '@codemirror/legacy-modes/mode/r';
import { ruby } from '@codemirror/legacy-modes/mode/ruby';
import { rust } from '@codemirror/legacy-modes/mode/rust';
import { shell } from '@codemirror/legacy-modes/mode/shell';
import { standardSQL } from '@codemirror/legacy-modes/mode/sql';
import { stex } from '@codemirror/legacy-modes/mode/stex';
import { swift } from '@codemirror/legacy-modes/mode/swift';
import { toml } from '@codemirror/legacy-modes/mode/toml';
import { html, xml } from '@codemirror/legacy-modes/mode/xml';
import { yaml } from '@codemirror/legacy-modes/mode/yaml';

const wordSet = (words: string): Record<string, boolean> =>
  Object.fromEntries(words.split(' ').map((word) => [word, true]));

// The package has no PHP mode, but builds one for any language with C's shape.
const php = cFamily.clike({
  name: 'php',
  keywords: wordSet(
    'abstract array as break case catch class const continue default do echo else elseif enum ' +
      'extends final finally fn for foreach function global if implements include instanceof ' +
      'interface match namespace new print private protected public readonly require ' +
      'require_once return static switch throw trait try use while yield',
  ),
  atoms: wordSet('true false null TRUE FALSE NULL'),
  multiLineStrings: true,
});

/** Keys are a file type's language, then the other names that code fences give it. */
const TABLE: Record<string, StreamParser<unknown>> = {
  'c h': cFamily.c,
  'cpp c++ cc cxx hpp arduino': cFamily.cpp,
  'csharp cs c#': cFamily.csharp,
  cmake,
  css,
  dart: cFamily.dart,
  'diff patch': diff,
  'dockerfile docker': dockerFile,
  'go golang': go,
  'groovy gradle': groovy,
  'haskell hs': haskell,
  'html htm xhtml vue svelte': html,
  'ini cfg conf properties env dotenv editorconfig gitconfig': properties,
  java: cFamily.java,
  'javascript js jsx mjs cjs node': javascript,
  'json jsonc json5 jsonl geojson': json,
  'julia jl': julia,
  'kotlin kt kts': cFamily.kotlin,
  lua,
  'matlab octave': octave,
  'objective-c objectivec objc': cFamily.objectiveC,
  'perl pl': perl,
  php,
  'powershell ps1 pwsh': powerShell,
  'protobuf proto': protobuf,
  'python py python3 ipython ipython3': python,
  r,
  'ruby rb': ruby,
  'rust rs': rust,
  scala: cFamily.scala,
  'scss sass less': sCSS,
  'shell sh bash zsh fish console shell-session shellscript make makefile': shell,
  'sql mysql postgres postgresql sqlite': standardSQL,
  swift,
  'tex latex bibtex': stex,
  toml,
  'typescript ts tsx': typescript,
  'xml svg plist': xml,
  'yaml yml': yaml,
};

export const parsers = new Map(
  Object.entries(TABLE).flatMap(([names, parser]) =>
    names.split(' ').map((name) => [name, parser] as const),
  ),
);
