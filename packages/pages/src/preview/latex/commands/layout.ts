import { readArguments } from '../engine/arguments';
import { type Command, each, type Family, mapped, rewrite } from '../engine/family';

/** Page layout and package settings, by the arguments that they take. None of them holds text. */
const WITHOUT_EFFECT: Record<string, string> = {
  '': `relax protect noindent indent ignorespaces ignorespacesafterend unskip leavevmode null strut
    nobreak allowbreak goodbreak filbreak samepage sloppy fussy frenchspacing nonfrenchspacing
    raggedbottom flushbottom makeatletter makeatother long outer protected selectfont boldmath
    unboldmath phantomsection onecolumn singlespacing onehalfspacing doublespacing FloatBarrier
    nointerlineskip offinterlineskip makeindex printindex makeglossaries printglossaries hss vss
    listoffigures listoftables listofalgorithms lstlistoflistings listoftodos minitoc linenumbers
    nolinenumbers balance restoregeometry qedhere noexpand immediate tightlist firmlist endcsname
    IEEEpeerreviewmaketitle IEEEoverridecommandlockouts raggedcolumns negthinspace singlespace
    doublespace sloppypar nopagecolor restorepagecolor ContinuedFloat nobreakdash bigstrut
    decimalpoint theendnotes beamertemplatenavigationsymbolsempty songti kaishu fangsong - / ! @ + <`,
  o: 'printnomenclature nopagebreak nolinebreak allowdisplaybreaks printglossary framebreak',
  m: `pagestyle thispagestyle pagenumbering bibliographystyle hypersetup geometry newgeometry
    graphicspath linespread setstretch usetikzlibrary usepgfplotslibrary tikzset pgfplotsset tcbset
    tcbuselibrary sisetup urlstyle hyphenation markright fontfamily fontseries fontshape
    fontencoding vphantom addvspace needspace Needspace includeonly extracolsep noalign setcitestyle
    typeout message chaptermark sectionmark pdfinfo newsavebox shorttitle shortauthors titlerunning
    authorrunning AtEndDocument mathversion mathtoolsset metroset usebackgroundtemplate
    setbeamercovered microtypesetup newpagecolor usekomafont KOMAoptions pgfplotstableset zihao
    orcidlink columnratio`,
  sm: 'vspace enlargethispage',
  om: `index lfoot cfoot rfoot fancyfoot fancyhf usetheme
    usecolortheme usefonttheme useinnertheme useoutertheme pagecolor arrayrulecolor setminted
    usemintedstyle fontspec setmainfont Description`,
  som: 'captionsetup usebeamerfont usebeamercolor',
  mm: `setlength addtolength settowidth settoheight markboth extramarks fontsize addtocontents
    fancypagestyle lstdefinestyle PassOptionsToPackage PackageWarning AtBeginEnvironment floatname`,
  omm: 'pdfbookmark nomenclature',
  smm: 'setbeamercolor setbeamerfont',
  mog: 'setbeamertemplate',
  mmm: 'crefname Crefname PackageError',
  sommm: 'rowcolors',
  smmmmo: 'titlespacing',
  mmmm: 'usefont',
};

/** Commands that only move or scale their last argument, by the arguments before it. */
const PASSED_THROUGH: Record<string, string> = {
  '': 'mbox text rlap llap smash reflectbox unexpanded NoCaseChange oldstylenums',
  oo: 'makebox',
  moo: 'raisebox',
  mo: 'scalebox',
  om: 'rotatebox foreignlanguage',
  smm: 'resizebox',
  m: 'adjustbox',
  o: 'textls',
};

/** Environments that only arrange their content on the page. */
const PLAIN_ENVIRONMENTS: Record<string, string> = {
  '': `samepage sloppypar landscape singlespace onehalfspace doublespace frontmatter widetext
    fullwidth sideways threeparttable NoHyper refsection subappendices`,
  m: 'spacing otherlanguage adjustbox turn rotate',
  mm: 'adjustwidth CJK changemargin',
  om: 'addmargin paracol',
  'mod()': 'textblock',
};

function bySignature(
  table: Record<string, string>,
  command: (signature: string) => Command,
): Record<string, Command> {
  const groups = Object.values(
    mapped(table, (names, signature) => each(names, command(signature))),
  );
  return Object.fromEntries(groups.flatMap((group) => Object.entries(group)));
}

const skipping =
  (signature: string): Command =>
  ({ input }) =>
    readArguments(input, signature);

export const layout: Family = {
  commands: {
    ...bySignature(WITHOUT_EFFECT, skipping),
    ...bySignature(PASSED_THROUGH, skipping),
    ...each('hbox vbox vtop vcenter', ({ input }) => input.match(/(?:to|spread)[^{}\n]{0,40}/y)),
    // Run at once, for its definitions.
    AtBeginDocument: rewrite('m', '#1'),
    afterpage: rewrite('m', '{\\let\\newpage\\relax\\let\\clearpage\\relax #1}'),
    twocolumn: rewrite('O{}', '#1'),
    texorpdfstring: rewrite('mm', '#1'),
    ExplSyntaxOn: ({ input }) => input.delimited('\\ExplSyntaxOff'),
    write: ({ input }) => readArguments(input, input.match(/\d+/y) ? 'm' : 'mm'),
    tikzstyle: ({ input }) => readArguments(input, 'mt+t=o'),
  },
  environments: {
    ...bySignature(PLAIN_ENVIRONMENTS, skipping),
    multicols: rewrite('mO{}', '#2\\par'),
  },
};
