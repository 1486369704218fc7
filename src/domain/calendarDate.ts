import { lightFormat } from 'date-fns/lightFormat';

import type { CalendarDate } from './entities';

/** Returns the day of `date` in the device's time zone. */
export function toCalendarDate(date: Date): CalendarDate {
  return lightFormat(date, 'yyyy-MM-dd');
}
