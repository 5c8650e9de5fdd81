import { openPanel } from './boxes';
import { skipOverlay } from './environments';
import { withArgument } from './fonts';
import { writeHeading } from './headings';
import { readArguments } from '../engine/arguments';
import {
  type Command,
  each,
  type Expander,
  type Family,
  macro,
  mapped,
  rewrite,
} from '../engine/family';
import { box } from '../engine/state';
import { showUnknown } from '../engine/unknown';

const FRAME_TITLE_LEVEL = 2;

const arranged = (signature: string): Command => rewrite(signature, '\\par');

const speakerNote = rewrite('d<>om', '\\par{\\small\\color{gray}#3}\\par');

export const slides: Family = {
  commands: {
    frame: (tex, name) =>
      rewrite(
        'd<>om',
        tex.get('class') === 'beamer' ? '\\begin@{frame}\\relax#3\\end@{frame}' : '\\fbox{#3}',
      )(tex, name),
    frametitle(tex) {
      const html = tex.render(readArguments(tex.input, 'd<>om')[2] ?? '');
      if (html) writeHeading(tex, FRAME_TITLE_LEVEL, html);
    },
    framesubtitle: rewrite('m', '\\par{\\color{gray}#1}\\par'),
    alert: withArgument({ color: 'orange' }),
    structure: withArgument({ color: 'blue' }),
    pause: ({ input }) => input.match(/\[\d+\]/y),
    // The speaker's notes show, like an exam's solutions. Elsewhere the name is an author's macro.
    note: (tex, name) => (tex.get('class') === 'beamer' ? speakerNote : showUnknown)(tex, name),
    sectionpage: rewrite('', '\\centerline{\\Large\\insertsection}'),
    column: arranged('om'),
    ...each('beamerbutton beamergotobutton beamerreturnbutton', rewrite('', '\\fbox')),
    ...each('AtBeginSection AtBeginSubsection logo', rewrite('om', '')),
  },
  environments: {
    frame(tex) {
      const [, , title, subtitle] = readArguments(tex.input, 'ooG{}G{}');
      tex.open({ box: box('section', 'tex-slide', true) });
      tex.insert(`\\frametitle{${title}}\\framesubtitle{${subtitle}}`);
    },
    ...mapped(
      { block: 'violet', alertblock: 'red', exampleblock: 'green' },
      (tone): Command =>
        (tex) => {
          const [title] = readArguments(tex.input, 'G{}');
          skipOverlay(tex);
          openPanel(tex, tone, title);
        },
    ),
    ...each('columns overprint onlyenv uncoverenv visibleenv', arranged('o')),
    ...each('column beamercolorbox', arranged('om')),
    overlayarea: arranged('mm'),
  },
  macros: {
    ...each<Expander>('only uncover visible invisible onslide action mode', macro('d<>', '')),
    ...each<Expander>('insertsection insertsubsection', ''),
    secname: '\\insertsection',
    subsecname: '\\insertsubsection',
    alt: macro('d<>mm', '{#2}'),
    temporal: macro('d<>mmm', '{#3}'),
  },
  math: {
    // The braces go, since they may hold several cells of an alignment.
    ...each<Expander>('only uncover visible onslide', macro('d<>G{}', '#2')),
    alert: macro('d<>m', '\\textcolor{orange}{#2}'),
  },
};
