import { unknownHtml } from './html';
import type { Interpreter } from './interpreter';

/** Options, and arguments of one word, are more likely settings than prose. */
const SETTINGS = /\*?(?:\[[^[\]\n$]{0,80}\]|\{[^\s{}\\$%]{0,40}\}){0,9}/y;

/** Shows a command that is not supported as grey source. Prose in its arguments is still set. */
export function showUnknown(tex: Interpreter, name: string): void {
  const { input } = tex;
  const { environments } = tex.surroundings.vocabulary;
  if (tex.phase !== 'body') {
    input.flag('*');
    do {
      while (input.sees('{')) input.argument();
    } while (input.optional() !== null);
  } else if (input.inExpansion && environments.has(name)) tex.insert(`\\begin@{${name}}`);
  else if (name.startsWith('end') && environments.has(name.slice(3)))
    tex.insert(`\\end@{${name.slice(3)}}`);
  else showSource(tex, `\\${name}`);
}

export function showSource(tex: Interpreter, source: string): void {
  const settings = tex.input.match(SETTINGS);
  const hasProse = tex.input.peek() === '{';
  tex.inline(unknownHtml(source + settings + (hasProse ? '{' : '')));
  if (hasProse) tex.insert(`{${tex.input.argument()}}\\unknown@`);
  else if (!settings && /\w$/.test(source) && /[\p{L}\d\\$(]/u.test(tex.input.peek()))
    tex.inline(' ');
}
