import { readArguments } from '../engine/arguments';
import { readName } from '../engine/expansion';
import { each, type Expander, type Family, mapped } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { keyValues } from '../engine/syntax';

/** `first` is the full form once, and the short form from then on. */
type Form = 'first' | 'short' | 'long' | 'full';

const FORMS: Record<string, Form> = {
  ...each<Form>('gls Gls glspl Glspl ac Ac acp', 'first'),
  ...each<Form>('acrshort acrshortpl glsentryshort acs acsp', 'short'),
  ...each<Form>('acrlong Acrlong acrlongpl glsentrylong acl aclp', 'long'),
  ...each<Form>('acrfull Acrfull acf acfp', 'full'),
};

function addTerm(tex: Interpreter, key: string, short = key, long = ''): void {
  tex.set(`short ${key}`, short || key);
  tex.set(`long ${key}`, long);
}

const term =
  (form: Form): Expander =>
  (tex, name) => {
    readArguments(tex.input, 'so');
    const key = readName(tex);
    const ending = /pl?$/.test(name) ? 's' : '';
    const [short, long] = [tex.get(`short ${key}`) || key, tex.get(`long ${key}`)];
    const isFull = form === 'full' || (form === 'first' && !tex.inMath && !tex.get(`used ${key}`));
    if (isFull) tex.set(`used ${key}`, 'yes');
    const brief = `${form === 'long' && long ? long : short}{}${ending}`;
    const text = isFull && long ? `${long}{}${ending} (${brief})` : brief;
    return /^[A-Z]/.test(name) ? text.charAt(0).toUpperCase() + text.slice(1) : text;
  };

export const glossaries: Family = {
  commands: {
    newacronym(tex) {
      const [, key = '', short, long] = readArguments(tex.input, 'ommm');
      addTerm(tex, key, short, long);
    },
    ...each('acro acrodef', (tex, name) => {
      const [key = '', short, long] = readArguments(tex.input, 'mO{}m');
      addTerm(tex, key, short, long);
      if (name === 'acro') tex.insert(`\\item[${short || key}]${long}`);
    }),
    ...each('newglossaryentry DeclareAcronym', (tex) => {
      const [key, fields] = [readName(tex), keyValues(tex.input.argument())];
      addTerm(
        tex,
        key,
        fields.get('text') ?? fields.get('name') ?? fields.get('short'),
        fields.get('long'),
      );
    }),
  },
  macros: mapped(FORMS, term),
};
