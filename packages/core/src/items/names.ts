import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { LIMITS } from '../limits';
import { fileNameOf, type Item } from './item';
import { cutAt } from '../text/cut';

export type FileName = Pick<Item, 'name' | 'extension'>;

export const UNTITLED = 'Untitled';

const FORBIDDEN = /[/\\:*?"<>|]/g;
const CONTROLS = /[\u0000-\u001f\u007f\u2028\u2029]+/g;
const EXTENSION = /^(.+)\.([\p{L}\p{N}_+~#-]{1,20})$/u;
const TARBALL = /^(.+)\.(tar\.(?:gz|bz2|xz))$/i;
const FILE_NAME_BYTES = 255;

/** Equal for two names that clash: letter case and Unicode form make no difference. */
export function foldName(name: string): string {
  return name.toLowerCase().normalize('NFC').replace(/ς/g, 'σ');
}

export const nameKey = (file: FileName): string => foldName(fileNameOf(file));

export const isUntitled = ({ kind, name }: Item): boolean =>
  kind !== 'imported' && /^Untitled( \d+)?$/.test(name);

/** Why a typed name is not allowed, or null. Spaces around it do not count. */
export function spellingProblem(typed: string): string | null {
  const name = typed.trim();
  if (!name) return 'Enter a name';
  if ([...name].length > LIMITS.nameLength) {
    return `A name can have at most ${LIMITS.nameLength} characters`;
  }
  if (name.search(FORBIDDEN) >= 0) return 'A name cannot contain / \\ : * ? " < > |';
  return name.search(CONTROLS) >= 0 ? 'A name cannot contain tabs or line breaks' : null;
}

const shortened = (name: string, length: number): string =>
  [...name].slice(0, length).join('').trimEnd();

const legal = (text: string): string => text.replace(CONTROLS, ' ').replace(FORBIDDEN, '_').trim();

/** The nearest allowed name, for one that the user did not type. */
export function mendName({ name, extension }: FileName): FileName {
  return {
    name: shortened(legal(name), LIMITS.nameLength) || UNTITLED,
    extension: shortened(legal(extension), 20),
  };
}

/** A line of prose as a name, which may come out empty. */
export function nameFromProse(line: string): string {
  const words = line.replace(FORBIDDEN, ' ').replace(CONTROLS, ' ').replace(/\s+/g, ' ');
  return shortened(words.trim(), LIMITS.nameLength);
}

/** `.env` and `Makefile` have no extension, and that of `a.tar.gz` is `tar.gz`. */
export function splitFileName(fileName: string): FileName {
  const whole = legal(fileName);
  const [, name = whole, extension = ''] = TARBALL.exec(whole) ?? EXTENSION.exec(whole) ?? [];
  return mendName({ name, extension });
}

type IsTaken = (name: string) => boolean;

function firstFree(stem: string, suffixOf: (n: number) => string, isTaken: IsTaken): string {
  for (let n = 1; ; n++) {
    const suffix = suffixOf(n);
    const name = shortened(stem, LIMITS.nameLength - suffix.length) + suffix;
    if (!isTaken(name)) return name;
  }
}

/** The name itself if it is free, else with ` (copy)`, ` (copy 2)` and so on. */
export function copyName(name: string, isTaken: IsTaken): string {
  if (!isTaken(name)) return name;
  const stem = name.replace(/ \(copy( \d+)?\)$/, '');
  return firstFree(stem, (n) => (n === 1 ? ' (copy)' : ` (copy ${n})`), isTaken);
}

/** `Untitled`, `Untitled 2` and so on. */
export function numberedName(name: string, isTaken: IsTaken): string {
  return firstFree(name, (n) => (n === 1 ? '' : ` ${n}`), isTaken);
}

/** One safe path segment for a copy that leaves the app. It keeps the extension. */
export function outgoingFileName(file: FileName): string {
  const { name, extension } = mendName(file);
  let stem = /^\.+$/.test(name) ? UNTITLED : name;
  while (utf8fromStringLoose(fileNameOf({ name: stem, extension })).length > FILE_NAME_BYTES) {
    stem = cutAt(stem, stem.length - 1);
  }
  return fileNameOf({ name: stem, extension });
}
