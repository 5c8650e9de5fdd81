import type { Item } from '../items/item';
import { Refusal } from '../refusal';
import type { Settings } from '../settings/settings';
import { settingsSchema } from '../settings/settingsSchema';

const FORMAT_VERSION = 1;

export const ITEMS_KEY = 'items';
export const SETTINGS_KEY = 'settings';

/** Settings count only for their own generation, so one write of the list swaps them too. */
interface SettingsRecord {
  readonly generation: number;
  readonly settings: Settings;
}

export interface ListRecord extends SettingsRecord {
  /** In the order that the Library shows. */
  readonly items: readonly Item[];
}

type Fields = Partial<Record<string, unknown>>;

export function writeRecord(record: SettingsRecord | ListRecord): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...record });
}

function fieldsOf(json: string | null): Fields {
  try {
    return (JSON.parse(json ?? '{}') as Fields | null) ?? {};
  } catch {
    return {};
  }
}

/** Null when absent or corrupt. A newer format is refused, so that nothing is written over it. */
export function readSettingsRecord(json: string | null): (SettingsRecord & Fields) | null {
  const { version, generation, settings, items } = fieldsOf(json);
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new Refusal('This library was saved by a newer Foxleaf. Update the app to open it.');
  }
  const { data } = settingsSchema.safeParse(settings);
  const whole = version === FORMAT_VERSION && data && Number.isSafeInteger(generation);
  return whole ? { generation: Number(generation), settings: data, items } : null;
}

// A schema pass over 10,000 items would take longer than the rest of the launch.
function seemsItem(value: unknown): value is Item {
  const item = value as Fields | null;
  return (
    typeof item?.id === 'string' &&
    typeof item.name === 'string' &&
    typeof item.storagePath === 'string'
  );
}

export function readListRecord(json: string | null): ListRecord | null {
  const record = readSettingsRecord(json);
  const items: unknown = record?.items;
  return record && Array.isArray(items) && items.every(seemsItem) ? { ...record, items } : null;
}
