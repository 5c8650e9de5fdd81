import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { problems } from './problems';
import { createPacer } from '../async/pacing';
import type { Item } from '../items/item';
import { itemSchema } from '../items/itemSchema';
import { LIMITS } from '../limits';
import type { Settings } from '../settings/settings';
import { settingsSchema } from '../settings/settingsSchema';
import { decodeText } from '../text/decode';

const FORMAT = 'notes-backup';
const VERSION = 1;

export const MANIFEST_NAME = 'manifest.json';
/** Room for a full library in which every name is as long as it can be. */
export const MANIFEST_BYTES = LIMITS.items * 1400;

export interface Manifest {
  readonly createdAt: number;
  readonly appVersion: string;
  /** Each `storagePath` leads from the manifest to the item's file in the archive. */
  readonly items: readonly Item[];
  readonly settings: Settings;
}

const labelSchema = z.object({ format: z.literal(FORMAT), version: z.number().min(VERSION) });

const contentSchema = z.object({
  createdAt: z.number(),
  appVersion: z.string(),
  items: z.array(z.unknown()),
  settings: settingsSchema,
});

export function writeManifest(manifest: Manifest): Uint8Array {
  const json = JSON.stringify({ format: FORMAT, version: VERSION, ...manifest }, null, 1);
  return utf8fromStringLoose(json);
}

function jsonOf(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(decodeText(bytes, 'utf-8'));
  } catch {
    throw problems.notABackup();
  }
}

function shaped<Shape>(schema: z.ZodType<Shape>, value: unknown): Shape {
  const result = schema.safeParse(value);
  if (!result.success) throw problems.notABackup();
  return result.data;
}

export async function readManifest(bytes: Uint8Array): Promise<Manifest> {
  const json = jsonOf(bytes);
  // A newer version may have any shape, so it is told apart first.
  if (shaped(labelSchema, json).version > VERSION) throw problems.newerVersion();
  const content = shaped(contentSchema, json);
  if (content.items.length > LIMITS.items) throw problems.tooLargeToRestore();

  const pace = createPacer();
  const items: Item[] = [];
  for (const item of content.items) {
    items.push(shaped(itemSchema, item));
    await pace();
  }
  if (new Set(items.map(({ id }) => id)).size < items.length) throw problems.notABackup();
  return { ...content, items };
}
