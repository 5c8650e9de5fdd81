import { readCommandName } from './definitions';
import { readFenced } from './physics';
import { readName } from '../engine/expansion';
import { each, type Expander, type Family, macro, pairs } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { literal } from '../engine/syntax';

const PREFIXES = pairs(
  'atto=a femto=f pico=p nano=n micro=μ milli=m centi=c deci=d hecto=h kilo=k mega=M giga=G tera=T peta=P',
);

const UNITS = pairs(String.raw`
  meter=m metre=m gram=g kilogram=kg second=s ampere=A kelvin=K mole=mol candela=cd hertz=Hz
  newton=N pascal=Pa joule=J watt=W coulomb=C volt=V farad=F ohm=Ω siemens=S weber=Wb tesla=T
  henry=H lumen=lm lux=lx becquerel=Bq gray=Gy sievert=Sv radian=rad steradian=sr celsius=°C
  degreeCelsius=°C degree=° arcminute=′ arcsecond=″ minute=min hour=h day=d year=yr liter=L litre=L
  tonne=t hectare=ha electronvolt=eV dalton=Da astronomicalunit=au angstrom=Å bar=bar barn=b bel=B
  decibel=dB percent=\% bit=bit byte=B um=μm us=μs uA=μA uF=μF uV=μV kohm=kΩ Mohm=MΩ`);

const ABBREVIATION = /^[fpnmcdkMGT]?(?:m|g|s|A|K|mol|Hz|N|Pa|J|Wh?|C|V|F|T|H|eV|[lLB])$/;
const POWERS_BEFORE = pairs('square=2 cubic=3 per=-1');
const POWERS_AFTER = pairs('squared=2 cubed=3');

function readUnit(tex: Interpreter): string {
  const source = literal(tex.input.argument());
  const factors: { symbol: string; power: number }[] = [];
  let [prefix, power] = ['', 1];
  for (const [whole, exponent, name = ''] of source.matchAll(
    /\\tothe\{([^{}]*)\}|\\([a-zA-Z]+|.)|[^\\]+/g,
  )) {
    const last = factors.at(-1);
    const symbol = tex.get(`unit ${name}`) || (UNITS[name] ?? ABBREVIATION.exec(name)?.[0]);
    const raised = exponent ?? POWERS_AFTER[name];
    const typed = name ? `${whole} ` : whole.trim().replace(/\.(?!\d)|~/g, '\\,');
    if (PREFIXES[name]) prefix = PREFIXES[name];
    else if (POWERS_BEFORE[name]) power *= Number(POWERS_BEFORE[name]);
    else if (raised && last) last.power *= Number(raised) || 1;
    else if (!symbol && last?.power === 1 && !prefix && power === 1) last.symbol += typed;
    else if (symbol || typed) {
      factors.push({ symbol: prefix + (symbol ?? typed), power });
      [prefix, power] = ['', 1];
    }
  }
  const written = factors.map(
    (factor) => factor.symbol + (factor.power === 1 ? '' : `^{${factor.power}}`),
  );
  return `\\mathrm{${written.join('\\,')}${prefix}}`;
}

function readAmount(tex: Interpreter): string {
  return readName(tex)
    .replace(/\+-/g, '\\pm ')
    .replace(/,/g, '{,}')
    .replace(
      /(^|[\d.)]) ?[eE]\+?(-?\d+)/,
      (_, last: string, exponent: string) => `${last && `${last}\\times`}10^{${Number(exponent)}}`,
    );
}

const withOptions =
  (read: (tex: Interpreter) => string) =>
  (tex: Interpreter): string => {
    tex.input.optional();
    return `\\ensuremath{${read(tex)}}`;
  };

const quantity = withOptions((tex) => `${readAmount(tex)}\\,${readUnit(tex)}`);

/** The siunitx package. */
export const units: Family = {
  commands: {
    DeclareSIUnit(tex) {
      tex.input.optional();
      tex.set(`unit ${readCommandName(tex)}`, tex.input.argument());
    },
  },
  macros: {
    SI: quantity,
    // The physics package has a `\qty` too, which takes one argument.
    qty: (tex) =>
      /^(?:\[[^\]]*\])?\{(?:[^{}]|\{[^{}]*\})*\} ?\{/.test(tex.input.ahead(200))
        ? quantity(tex)
        : readFenced(tex),
    si: withOptions(readUnit),
    unit(tex) {
      const amount = tex.input.optional();
      if (!tex.input.sees('{')) return '\\si{unit}';
      return amount && !amount.includes('=') ? `\\SI{${amount}}` : '\\si';
    },
    ...each<Expander>('num numprint', withOptions(readAmount)),
    ang: withOptions((tex) => `${readAmount(tex)}^\\circ`),
    ...each<Expander>('SIrange qtyrange', macro('ommm', '\\num{#2}\\text{--}\\SI{#3}{#4}')),
    numrange: macro('omm', '\\num{#2}\\text{--}\\num{#3}'),
  },
};
