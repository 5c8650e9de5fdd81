/** Runs the tasks of each key one at a time, in the order given. Keys do not wait on each other. */
export class KeyedSerial {
  private readonly tails = new Map<string, Promise<void>>();

  run<Result>(key: string, task: () => Result | Promise<Result>): Promise<Result> {
    const result = (this.tails.get(key) ?? Promise.resolve()).then(task);
    const forget = (): void => {
      if (this.tails.get(key) === tail) this.tails.delete(key);
    };
    const tail = result.then(forget, forget);
    this.tails.set(key, tail);
    return result;
  }

  busyKeys(): string[] {
    return [...this.tails.keys()];
  }
}
