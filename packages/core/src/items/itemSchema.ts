import { z } from 'zod';

import type { Item } from './item';

/** The shape alone. A restore mends the name, and makes its own `storagePath`. */
export const itemSchema: z.ZodType<Item> = z.object({
  id: z.string().min(1).max(128),
  kind: z.enum(['markdown', 'text', 'latex', 'imported']),
  name: z.string(),
  extension: z.string(),
  mimeType: z.string(),
  storagePath: z.string(),
  sizeBytes: z.number().nonnegative(),
  pinned: z.boolean(),
  pinnedAt: z.number().nullable(),
  createdAt: z.number(),
  updatedAt: z.number(),
  lastPosition: z.number().nonnegative(),
  isTextual: z.boolean(),
});
