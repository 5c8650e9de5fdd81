export interface Settings {
  readonly theme: 'light' | 'dark' | 'system';
  readonly fontSize: number;
  readonly wpm: number;
}

export const DEFAULT_SETTINGS: Settings = { theme: 'system', fontSize: 16, wpm: 200 };

export const FONT_SIZE_RANGE = { min: 12, max: 24, step: 1 } as const;
export const WPM_RANGE = { min: 50, max: 1000, step: 10 } as const;
