/** Keeps the most recently used values whose weights fit in `capacity`, and always the newest. */
export class RecentCache<Value> {
  private readonly values = new Map<string, Value>();
  private weight = 0;

  constructor(
    private readonly capacity: number,
    private readonly weigh: (value: Value) => number = () => 1,
  ) {}

  get(key: string): Value | undefined {
    const value = this.values.get(key);
    return value === undefined ? undefined : this.set(key, value);
  }

  set(key: string, value: Value): Value {
    this.drop(key);
    this.weight += this.weigh(value);
    for (const oldest of this.values.keys()) {
      if (this.weight <= this.capacity) break;
      this.drop(oldest);
    }
    this.values.set(key, value);
    return value;
  }

  private drop(key: string): void {
    const value = this.values.get(key);
    if (value !== undefined) this.weight -= this.weigh(value);
    this.values.delete(key);
  }
}
