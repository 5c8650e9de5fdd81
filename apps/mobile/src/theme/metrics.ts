export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { field: 10, card: 12, dialog: 16, full: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

/** Text and cards stop growing here, however wide the window. */
export const COLUMN_WIDTH = 680;

/** What content leaves free at its foot, to stay clear of the floating button. */
export const FLOATING_BUTTON_ROOM = 82;
