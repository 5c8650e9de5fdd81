import type { ByteRange } from '@foxleaf/core/storage/storage';

/** Typed calls between the app and a page, over a bridge that carries only strings. */
export interface Channel<Remote extends Methods<Remote>> {
  /** Sends at once and expects no answer. */
  tell<Name extends keyof Remote>(name: Name, ...args: Parameters<Remote[Name]>): void;
  ask<Name extends keyof Remote>(
    name: Name,
    ...args: Parameters<Remote[Name]>
  ): Promise<Awaited<ReturnType<Remote[Name]>>>;
}

export interface ChannelEnd<Remote extends Methods<Remote>> extends Channel<Remote> {
  receive(frame: string): void;
  /** The other side is gone: rejects every question that is open or still to come. */
  close(): void;
}

export type Methods<Api> = Record<keyof Api, (...args: never[]) => unknown>;

/** A page's first frame. The bridge buffers nothing, so the app sends nothing before it. */
export const READY = 'ready';

/** What the app does for every page. */
export interface PartSupplier {
  loadPart(name: string): Promise<string>;
}

/** What the app does for a page that reads a file too large to be sent whole. */
export interface FileSupplier {
  /** Bytes of the file in hand, in base64. */
  readRange(range: ByteRange): Promise<string>;
}

type Message =
  | { call: string; args: unknown[]; question?: number }
  | { answer: number; value?: unknown; error?: string };

interface OpenQuestion {
  resolve(value: never): void;
  reject(error: Error): void;
}

const CHUNK_LENGTH = 512 * 1024;
const FRAME_HEAD = /^(\d+) (\d+) (\d+) /;
const GONE = 'The page is gone';

function chunksOf(json: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < json.length;) {
    // Half a surrogate pair would not survive the bridge's UTF-8.
    const splitsPair = (json.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    chunks.push(json.slice(start, (start += CHUNK_LENGTH + Number(splitsPair))));
  }
  return chunks;
}

export function createChannel<Local extends Methods<Local>, Remote extends Methods<Remote>>(
  post: (frame: string) => void,
  local: Local,
): ChannelEnd<Remote> {
  const questions = new Map<number, OpenQuestion>();
  let sent = 0;
  let asked = 0;
  let closed = false;
  let arriving = { sequence: '', chunks: [] as string[] };

  function send(message: Message): void {
    if (closed) return;
    const sequence = ++sent;
    const chunks = chunksOf(JSON.stringify(message));
    chunks.forEach((chunk, index) => post(`${sequence} ${index} ${chunks.length} ${chunk}`));
  }

  function handle(message: Message): void {
    if ('answer' in message) {
      const question = questions.get(message.answer);
      questions.delete(message.answer);
      if (message.error === undefined) question?.resolve(message.value as never);
      else question?.reject(new Error(message.error));
      return;
    }
    const run = (): unknown => local[message.call as keyof Local](...(message.args as never[]));
    const answer = message.question;
    if (answer === undefined) return void run();
    new Promise((resolve) => resolve(run())).then(
      (value) => send({ answer, value }),
      (error: unknown) => send({ answer, error: error instanceof Error ? error.message : '' }),
    );
  }

  return {
    tell: (name, ...args) => send({ call: name as string, args }),
    ask: (name, ...args) =>
      new Promise((resolve, reject) => {
        if (closed) return reject(new Error(GONE));
        questions.set(++asked, { resolve, reject });
        send({ call: name as string, args, question: asked });
      }),
    receive(frame) {
      const [head, sequence, index, count] = FRAME_HEAD.exec(frame) ?? [];
      if (closed || !head || !sequence) return;
      if (arriving.sequence !== sequence) arriving = { sequence, chunks: [] };
      // A message that lost a chunk is dropped whole.
      if (Number(index) !== arriving.chunks.length) return;
      if (arriving.chunks.push(frame.slice(head.length)) < Number(count)) return;
      handle(JSON.parse(arriving.chunks.splice(0).join('')) as Message);
    },
    close() {
      closed = true;
      for (const question of questions.values()) question.reject(new Error(GONE));
      questions.clear();
    },
  };
}
