import { readName } from '../engine/expansion';
import { each, type Expander, type Family, macro, pairs, words } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';

interface Language {
  /** Matches its names in babel and polyglossia. */
  readonly option: RegExp;
  readonly quotes: string;
  /** In the order of `CAPTIONS`. */
  readonly captions: string;
}

const CAPTIONS = words('contents abstract ref bib figure table chapter part appendix proof');

const ENGLISH: Language = {
  option: /english|american|british/,
  quotes: '“”',
  captions: 'Contents Abstract References Bibliography Figure Table Chapter Part Appendix Proof',
};

const LANGUAGES: Record<string, Language> = {
  en: ENGLISH,
  de: {
    option: /german|austrian/,
    quotes: '„“',
    captions:
      'Inhaltsverzeichnis Zusammenfassung Literatur Literatur Abbildung Tabelle Kapitel Teil Anhang Beweis',
  },
  fr: {
    option: /french|francais/,
    quotes: '«»',
    captions:
      'Table~des~matières Résumé Références Bibliographie Figure Table Chapitre Partie Annexe Démonstration',
  },
  es: {
    option: /spanish/,
    quotes: '«»',
    captions:
      'Índice Resumen Referencias Bibliografía Figura Cuadro Capítulo Parte Apéndice Demostración',
  },
  it: {
    option: /italian/,
    quotes: '«»',
    captions:
      'Indice Sommario Riferimenti Bibliografia Figura Tabella Capitolo Parte Appendice Dimostrazione',
  },
  pt: {
    option: /portug|brazil/,
    quotes: '“”',
    captions:
      'Sumário Resumo Referências Bibliografia Figura Tabela Capítulo Parte Apêndice Demonstração',
  },
  nl: {
    option: /dutch/,
    quotes: '“”',
    captions:
      'Inhoudsopgave Samenvatting Referenties Bibliografie Figuur Tabel Hoofdstuk Deel Bijlage Bewijs',
  },
  pl: {
    option: /polish|polski/,
    quotes: '„”',
    captions:
      'Spis~treści Streszczenie Literatura Bibliografia Rysunek Tabela Rozdział Część Dodatek Dowód',
  },
  ru: {
    option: /russian/,
    quotes: '«»',
    captions:
      'Содержание Аннотация Список~литературы Литература Рис. Таблица Глава Часть Приложение Доказательство',
  },
  zh: {
    option: /^ctex|chinese/,
    quotes: '“”',
    captions: '目录 摘要 参考文献 参考文献 图 表 章 部分 附录 证明',
  },
};

const GERMAN_SHORTHANDS = pairs(
  `a=ä o=ö u=ü A=Ä O=Ö U=Ü s=ß z=ß \`=„ '=“ <=« >=» ==- ~=‑ -= |= "=`,
);

const localeOf = (tex: Interpreter): string => tex.get('language') || 'en';
const languageOf = (tex: Interpreter): Language => LANGUAGES[localeOf(tex)] ?? ENGLISH;

const MONTHS = words(
  'January February March April May June July August September October November December',
);

/** The first use of `Intl` takes longer than the whole first screen, so English does without. */
function longDate(date: Date, locale: string): string {
  if (locale !== 'en') return date.toLocaleDateString(locale, { dateStyle: 'long' });
  return `${MONTHS[date.getMonth()]} ${date.getDate()}, ${date.getFullYear()}`;
}

/** The document's language is the one after `main=`, or else the last among the options. */
export function selectLanguage(tex: Interpreter, options: string): void {
  if (options.includes('es-tabla')) tex.define('tablename', macro('', 'Tabla'), true);
  for (const name of /\bmain\s*=\s*\w+/.exec(options) ?? options.split(',')) {
    const locale = Object.keys(LANGUAGES).find((key) => LANGUAGES[key]?.option.test(name));
    if (locale) tex.set('language', locale);
  }
}

export const languages: Family = {
  characters: {
    '"'(tex) {
      const { input } = tex;
      input.take(1);
      if (tex.scope.style.family === 'mono') return tex.text('"');
      // Russian babel writes its dash as `"---`.
      if (localeOf(tex) === 'ru' && input.ahead(2) === '--') return;
      const shorthand = localeOf(tex) === 'de' ? GERMAN_SHORTHANDS[input.peek()] : undefined;
      if (shorthand !== undefined) input.take(1);
      tex.text(shorthand ?? (/[\p{L}\d\\$]/u.test(input.peek()) ? '“' : '”'));
    },
  },
  commands: {
    ...each('selectlanguage setmainlanguage setdefaultlanguage', (tex) => {
      tex.input.optional();
      selectLanguage(tex, readName(tex));
    }),
    addto(tex) {
      const [hook, code] = [tex.input.argument(), tex.input.argument()];
      if (tex.phase === 'preamble' && languageOf(tex).option.test(hook)) tex.insert(code);
    },
    ...each('enquote textquote say', (tex) => {
      const [opening, closing] = languageOf(tex).quotes;
      tex.input.flag('*');
      tex.insert(`${opening}{${tex.input.argument()}}${closing}`);
    }),
  },
  macros: {
    ...Object.fromEntries(
      CAPTIONS.map((caption, index): [string, Expander] => [
        `${caption}name`,
        (tex) => words(languageOf(tex).captions)[index] ?? '',
      ]),
    ),
    today: (tex) => longDate(new Date(), localeOf(tex)),
    year: () => String(new Date().getFullYear()),
    month: () => String(new Date().getMonth() + 1),
    day: () => String(new Date().getDate()),
  },
};
