import type { ToolbarButton, Toolbars } from './editor/commands/commandTable';

export type { ToolbarButton };

/** Keyed by language. A language without an entry uses `code`. */
export const toolbars: Toolbars & Partial<Record<string, ToolbarButton[]>>;

/** The text that `npm run build:pages` made from a file in `entries/` (HTML) or `parts/` (script). */
export function loadBuilt(name: string): Promise<string>;
