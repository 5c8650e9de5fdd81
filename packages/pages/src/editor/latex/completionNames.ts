import { vocabulary } from '../../preview/latex/commands/vocabulary';
import { words } from '../../preview/latex/engine/family';
import { EXTRA_MACROS } from '../../preview/math/extraMacros';

/** The everyday part of KaTeX's commands. It publishes no list of its own. */
const MATH = words(`
  alpha beta gamma delta epsilon varepsilon zeta eta theta iota kappa lambda mu nu xi pi rho sigma
  tau upsilon phi varphi chi psi omega Gamma Delta Theta Lambda Xi Pi Sigma Phi Psi Omega sum prod
  int iint oint lim limsup liminf sup inf max min log ln exp sin cos tan arcsin arccos arctan det dim
  ker gcd deg infty partial nabla forall exists emptyset in notin subset subseteq supset supseteq
  cup cap bigcup bigcap setminus times cdot circ pm oplus otimes land lor neg leq geq neq approx
  equiv sim simeq cong propto perp parallel mid to mapsto rightarrow leftarrow Rightarrow Leftarrow
  Leftrightarrow implies iff left right langle rangle lfloor rfloor lceil rceil cdots vdots ddots
  ell hbar displaystyle nonumber`);

const WITH_ONE_ARGUMENT = words(`
  begin end chapter section subsection subsubsection paragraph textbf textit texttt textsc emph
  underline footnote caption label ref eqref cref cite url includegraphics input title author date
  documentclass usepackage sqrt text mathbb mathbf mathcal mathrm mathfrak boldsymbol operatorname
  hat bar vec dot tilde overline underbrace overbrace boxed pmod tag`);

const WITH_TWO_ARGUMENTS = words(
  'frac dfrac binom overset underset href textcolor newcommand renewcommand newtheorem',
);

/** How many pairs of braces come with each of the commands that people type most. */
export const EVERYDAY_COMMANDS: ReadonlyMap<string, number> = new Map(
  [['item', 'maketitle', ...MATH], WITH_ONE_ARGUMENT, WITH_TWO_ARGUMENTS].flatMap((names, braces) =>
    names.map((name): [string, number] => [name, braces]),
  ),
);

const isForAuthors = (name: string): boolean => /^[a-zA-Z]{2,}\*?$/.test(name);

export const COMMAND_NAMES: readonly string[] = [
  EVERYDAY_COMMANDS,
  vocabulary.commands,
  vocabulary.macros,
  vocabulary.math,
]
  .flatMap((table) => [...table.keys()])
  .concat(Object.keys(EXTRA_MACROS).map((command) => command.slice(1)))
  .filter(isForAuthors);

export const ENVIRONMENT_NAMES: readonly string[] = [
  ...words(
    'document equation* align* gather* aligned split cases array matrix pmatrix bmatrix vmatrix',
  ),
  ...vocabulary.environments.keys(),
].filter(isForAuthors);
