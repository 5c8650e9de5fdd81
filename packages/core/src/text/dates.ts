import dayjs from 'dayjs';

/** `14:08`. */
export function clockLabel(time: number): string {
  return dayjs(time).format('HH:mm');
}

/** `3 Jan`, with the year when it is not this one. */
export function dateLabel(time: number, now = Date.now()): string {
  return dayjs(time).format(dayjs(time).isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** `3 Jan 2027, 14:08`. */
export function momentLabel(time: number): string {
  return dayjs(time).format('D MMM YYYY, HH:mm');
}

/** The time for today, and the date for any other day. */
export function modifiedLabel(time: number, now = Date.now()): string {
  return dayjs(time).isSame(now, 'day') ? clockLabel(time) : dateLabel(time, now);
}

/** `Today`, `Yesterday`, `Monday 4 January`, `30 December 2026`. */
export function dayLabel(time: number, now = Date.now()): string {
  const day = dayjs(time);
  if (day.isSame(now, 'day')) return 'Today';
  if (day.add(1, 'day').isSame(now, 'day')) return 'Yesterday';
  return day.format(day.isSame(now, 'year') ? 'dddd D MMMM' : 'D MMMM YYYY');
}
