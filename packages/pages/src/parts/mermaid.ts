import mermaid from 'mermaid';

export interface DiagramColours {
  readonly dark: boolean;
  readonly ground: string;
  readonly ink: string;
  readonly line: string;
  readonly accent: string;
  readonly fills: readonly [string, string, string];
  readonly note: string;
}

let drawn = 0;

export async function drawDiagram(source: string, colours: DiagramColours | null): Promise<string> {
  mermaid.initialize({
    startOnLoad: false,
    securityLevel: 'strict',
    theme: colours?.dark ? 'dark' : 'neutral',
  });
  return (await mermaid.render(`diagram-${++drawn}`, source)).svg;
}
