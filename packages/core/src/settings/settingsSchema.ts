import { z } from 'zod';

import { FONT_SIZE_RANGE, type Settings } from './settings';

export const settingsSchema: z.ZodType<Settings> = z.object({
  theme: z.enum(['light', 'dark', 'system']),
  fontSize: z.number().min(FONT_SIZE_RANGE.min).max(FONT_SIZE_RANGE.max),
  wpm: z.number().positive(),
});
