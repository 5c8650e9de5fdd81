type Leaf<Value> = readonly (readonly [string, Value])[];
type Branch<Child> = readonly (Child | undefined)[];

/** An immutable map whose versions share what they have in common, so every block can keep one. */
export type Table<Value> = Branch<Branch<Leaf<Value>>>;

const WIDTH = 32;

function slotOf(key: string): number {
  let hash = 0;
  for (let at = 0; at < key.length; at++) hash = (hash * 37 + key.charCodeAt(at)) % 1021;
  return hash;
}

export function lookUp<Value>(table: Table<Value>, key: string): Value | undefined {
  const slot = slotOf(key);
  return table[slot % WIDTH]?.[Math.floor(slot / WIDTH)]?.find(([name]) => name === key)?.[1];
}

export function withEntry<Value>(table: Table<Value>, key: string, value: Value): Table<Value> {
  const slot = slotOf(key);
  const [outer, inner] = [slot % WIDTH, Math.floor(slot / WIDTH)];
  const root = table.slice();
  const branch = root[outer]?.slice() ?? [];
  branch[inner] = [...(branch[inner] ?? []).filter(([name]) => name !== key), [key, value]];
  root[outer] = branch;
  return root;
}
