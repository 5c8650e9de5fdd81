import { type InitializeConfig, render, type RenderResult } from 'mermaid';

/** Gives the value of one of the page's colours, by its CSS name. */
export type ColourOf = (name: string) => string;

const KINDS = ['markdown', 'other', 'code', 'latex', 'text', 'pdf'];
const SERIES_LENGTH = 12;
const FONT = 'Nunito, system-ui, sans-serif';

function themeFrom(colour: ColourOf): Record<string, unknown> {
  const series = (prefix: string, first: number, shade: (kind: string) => string) =>
    Array.from({ length: SERIES_LENGTH }, (_, index): [string, string] => [
      prefix + (first + index),
      colour(shade(KINDS[index % KINDS.length] as string)),
    ]);
  return {
    darkMode: document.documentElement.dataset.theme === 'dark',
    background: colour('card'),
    primaryColor: colour('markdown-tint'),
    primaryBorderColor: colour('accent'),
    primaryTextColor: colour('ink'),
    secondaryColor: colour('latex-tint'),
    tertiaryColor: colour('well'),
    textColor: colour('ink'),
    lineColor: colour('soft-ink'),
    edgeLabelBackground: colour('well'),
    noteBkgColor: colour('text-tint'),
    noteTextColor: colour('ink'),
    doneTaskBkgColor: colour('well'),
    xyChart: {
      backgroundColor: 'transparent',
      plotColorPalette: KINDS.map((kind) => colour(`${kind}-ink`)).join(),
    },
    pieOpacity: 1,
    pieStrokeColor: colour('soft-ink'),
    pieOuterStrokeColor: colour('soft-ink'),
    ...Object.fromEntries([
      ...series('pie', 1, (kind) => `${kind}-tint`),
      ...series('cScale', 0, (kind) => `${kind}-tint`),
      ...series('fillType', 0, (kind) => `${kind}-tint`),
      ...series('git', 0, (kind) => `${kind}-ink`),
      ...series('gitBranchLabel', 0, () => 'card'),
    ]),
  };
}

let drawn = 0;

/** Black on white when there are no colours. */
export async function drawDiagram(source: string, colour: ColourOf | null): Promise<RenderResult> {
  const config: InitializeConfig = {
    securityLevel: 'strict',
    // A diagram's own theme would be unreadable on one of the two grounds.
    secure: ['secure', 'securityLevel', 'theme', 'themeVariables', 'darkMode', 'fontFamily'],
    theme: colour ? 'base' : 'neutral',
    themeVariables: { fontFamily: FONT, ...(colour && themeFrom(colour)) },
    fontFamily: FONT,
    gantt: { useWidth: 640 },
    // Its variables use relative colours, which the oldest WebViews lack.
    output: { cssVariables: false },
  };
  // Labels are measured, so their font has to be ready.
  await document.fonts.load(`1em ${FONT}`, source);
  return render(`diagram-${++drawn}`, source, { config });
}
