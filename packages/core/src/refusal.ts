/** A failure whose message is written for the user. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
}

/** What to tell the user. Other errors carry paths and native wording, so they get the fallback. */
export function reasonFor(error: unknown, fallback: string): string {
  return error instanceof Refusal ? error.message : fallback;
}
