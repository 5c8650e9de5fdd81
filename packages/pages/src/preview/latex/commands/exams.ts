import { setCount } from './counters';
import { openItem, openList } from './lists';
import { type Command, each, type Family, rewrite } from '../engine/family';

/** A list whose items have a command of their own, named like its counter. */
const level =
  (counter: string, label: string): Command =>
  (tex) => {
    setCount(tex, counter, 0);
    tex.define(counter === 'partno' ? 'part' : counter, { builtIn: 'question' });
    openList(tex, 'numbers', { counter, label });
  };

/** The exam class. Solutions always show, since the preview is the author's. */
export const exams: Family = {
  commands: {
    ...each('question bonusquestion bonuspart', (tex) => {
      const points = tex.input.optional();
      openItem(tex, null);
      if (points) tex.insert(`(${points} ${points === '1' ? 'point' : 'points'}) `);
    }),
    titledquestion: rewrite('mO{}', '\\question[#2]\\textbf{#1}\\par'),
    choice: (tex) => openItem(tex, null),
    ...each('CorrectChoice correctchoice', rewrite('', '\\choice\\textcolor{green}{✓} ')),
    ...each('uplevel fullwidth', rewrite('m', '\\par{#1}\\par')),
    fillin: rewrite('O{}o', '\\underline{\\quad#1\\quad}'),
    answerline: rewrite('O{}', '\\par\\hfill\\fillin[\\quad#1\\quad]\\par'),
    ...each(
      'printanswers noprintanswers addpoints noaddpoints pointsinmargin bracketedpoints droppoints headrule footrule',
      rewrite('', ''),
    ),
    ...each(
      'fillwithlines fillwithdottedlines makeemptybox qformat pointname',
      rewrite('m', '\\par'),
    ),
    ...each('runningheader firstpagefooter runningfooter', rewrite('mmm', '')),
  },
  environments: {
    questions: level('question', '\\thequestion.'),
    parts: level('partno', '(\\alph{partno})'),
    subparts: level('subpart', '\\roman{subpart}.'),
    ...each('choices oneparchoices', level('choice', '\\Alph{choice}.')),
    ...each('checkboxes oneparcheckboxes', (tex) => openList(tex, 'bullets', { label: '○' })),
    ...each(
      'solutionorbox solutionorlines solutionordottedlines',
      rewrite('o', '\\begin@{solution}'),
    ),
    ...each('EnvUplevel EnvFullwidth coverpages', rewrite('', '\\par')),
    solutionbox: rewrite('m', '\\begin@{solution}'),
  },
};
