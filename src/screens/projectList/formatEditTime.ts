import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** Formats `editTime` relative to `now`, in the device's locale unless `locale` is given. */
export function formatEditTime(editTime: Date, now: Date, locale?: string): string {
  const dayCount = differenceInCalendarDays(now, editTime);
  if (dayCount === 0)
    return `Today at ${editTime.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' })}`;
  if (dayCount === 1) return 'Yesterday';
  const year = editTime.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return editTime.toLocaleDateString(locale, { day: 'numeric', month: 'short', year });
}
