import { type Command, each, type Family, macro, rewrite } from '../engine/family';
import { showUnknown } from '../engine/unknown';

const kept =
  (field: string): Command =>
  (tex) =>
    tex.define(field, macro('', tex.input.argument()), true);

/** These names are so general that other classes give them other arguments. */
const inResume =
  (command: Command): Command =>
  (tex, name) =>
    (/cv|resume|^res$/.test(tex.get('class')) ? command : showUnknown)(tex, name);

const afterComma = (nth: number): string => `\\ifblank{#${nth}}{}{, #${nth}}`;

const datedFirst = rewrite(
  'ommmmmm',
  `\\par\\textbf{#3}\\hfill#2\\newline\\textit{#4}${afterComma(5)}${afterComma(6)}\\par{\\small#7}\\par`,
);
const datedLast = rewrite(
  'mmmmm',
  '\\par\\textbf{#2}\\hfill#3\\newline\\textit{#1}\\hfill#4\\par{\\small#5}\\par',
);

/** Letters and résumés: the letter, moderncv, awesome-cv and altacv classes. */
export const letters: Family = {
  commands: {
    signature: kept('fromsig'),
    opening: rewrite('m', '\\par#1\\par'),
    closing: rewrite('m', '\\par#1\\par\\fromsig\\par'),
    encl: rewrite('m', '\\par encl: #1\\par'),
    recipient: rewrite('mm', '\\par\\textbf{#1}\\newline#2\\par'),
    name: inResume(rewrite('mG{}', '\\signature{#1 #2}')),
    ...each(
      'phone mobile social homepage extrainfo position github linkedin twitter xtwitter orcid location mailaddress tagline',
      inResume(rewrite('', '\\address')),
    ),
    ...each(
      'makecvtitle makecvheader makelettertitle',
      rewrite('o', '\\glet\\@subtitle\\@title\\title{\\fromsig}\\maketitle'),
    ),
    makecvfooter: rewrite('mmm', ''),
    ...each('cvsection lettersection', rewrite('', '\\section*')),
    cvsubsection: rewrite('', '\\subsection*'),
    cventry: (tex, name) => (tex.get('class') === 'moderncv' ? datedFirst : datedLast)(tex, name),
    cvhonor: rewrite('mmmm', `\\cvitem{#1}{#2${afterComma(3)}\\hfill#4}`),
    ...each('cvitem cvline cvskill', rewrite('omm', '\\par\\textbf{#2}\\enspace#3\\par')),
    ...each('cvitemwithcomment cvlanguage', rewrite('ommm', '\\cvitem{#2}{#3\\hfill\\textit{#4}}')),
    ...each('cvdoubleitem cvcomputer', rewrite('ommmm', '\\cvitem{#2}{#3}\\cvitem{#4}{#5}')),
    personalinfo: rewrite('m', '{\\let\\email\\address #1}'),
    cvevent: rewrite('mmmm', '\\par\\textbf{#1}\\hfill#3\\newline\\textit{#2}\\hfill#4\\par'),
    cvachievement: rewrite('mmm', '\\cvitem{#2}{#3}'),
    cvref: rewrite('mmmm', '\\par\\textbf{#1}\\newline#2\\newline#3\\newline#4\\par'),
    ...each('photoL photoR', rewrite('mm', '\\centerline{\\includegraphics[width=#1]{#2}}')),
    cvtag: rewrite('', '\\fbox'),
    divider: rewrite('', '\\par'),
    cvlistitem: rewrite('om', '\\cvitem{•}{#2}'),
    cvlistdoubleitem: rewrite('omm', '\\cvlistitem{#2}\\cvlistitem{#3}'),
  },
  environments: {
    ...each('cventries cvhonors cvskills cvparagraph cvletter', rewrite('', '\\par')),
    cvitems: rewrite('', '\\begin@{itemize}'),
    letter: rewrite('m', '\\rightline{\\@author\\par\\@date}#1\\par'),
  },
  macros: { fromsig: '' },
};
