/** The text that `npm run build:pages` made from a file in `entries/` (HTML) or `parts/` (script). */
export function loadBuilt(name: string): Promise<string>;
