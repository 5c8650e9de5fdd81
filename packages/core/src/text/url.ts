/** Returns `url` unchanged if it holds a `%` that starts no valid escape, as in `100%.md`. */
export function decodePercentEscapes(url: string): string {
  try {
    return decodeURIComponent(url);
  } catch {
    return url;
  }
}
