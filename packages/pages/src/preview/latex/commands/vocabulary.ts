import { algorithms } from './algorithms';
import { boxes } from './boxes';
import { characters } from './characters';
import { citations } from './citations';
import { colors } from './colors';
import { conditionals } from './conditionals';
import { counters } from './counters';
import { definitions } from './definitions';
import { environments } from './environments';
import { equations } from './equations';
import { exams } from './exams';
import { figures } from './figures';
import { files } from './files';
import { fonts } from './fonts';
import { glossaries } from './glossaries';
import { headings } from './headings';
import { languages } from './languages';
import { layout } from './layout';
import { lengths } from './lengths';
import { letters } from './letters';
import { lists } from './lists';
import { pageHeaders } from './pageHeaders';
import { physics } from './physics';
import { references } from './references';
import { slides } from './slides';
import { spacing } from './spacing';
import { symbols } from './symbols';
import { tables } from './tables';
import { theorems } from './theorems';
import { titles } from './titles';
import { units } from './units';
import { verbatim } from './verbatim';
import type { Family, Vocabulary } from '../engine/family';

const FAMILIES: readonly Family[] = [
  algorithms,
  boxes,
  characters,
  citations,
  colors,
  conditionals,
  counters,
  definitions,
  environments,
  equations,
  exams,
  figures,
  files,
  fonts,
  glossaries,
  headings,
  languages,
  layout,
  lengths,
  letters,
  lists,
  pageHeaders,
  physics,
  references,
  slides,
  spacing,
  symbols,
  tables,
  theorems,
  titles,
  units,
  verbatim,
];

function merged<Entry>(
  tableOf: (family: Family) => Record<string, Entry> | undefined,
): Map<string, Entry> {
  return new Map(FAMILIES.flatMap((family) => Object.entries(tableOf(family) ?? {})));
}

export const vocabulary: Vocabulary = {
  commands: merged((family) => family.commands),
  environments: merged((family) => family.environments),
  macros: merged((family) => family.macros),
  math: merged((family) => family.math),
  characters: merged((family) => family.characters),
};
