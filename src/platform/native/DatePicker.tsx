import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import type { ReactElement } from 'react';
import NativeDatePicker from 'react-native-date-picker';

import { toCalendarDate } from '@/domain/calendarDate';

import type { DatePickerProps } from '../media';

// A local noon stays on its date across a daylight saving change.
const NOON_HOUR = 12;

export function DatePicker(props: DatePickerProps): ReactElement | null {
  // A mounted picker removes the event listeners of every other one when it renders.
  if (!props.isOpen) return null;
  return (
    <NativeDatePicker
      modal
      open
      mode="date"
      theme="light"
      title={props.title}
      locale={props.locale}
      date={setHours(parseISO(props.value), NOON_HOUR)}
      confirmText={props.confirmLabel}
      cancelText={props.cancelLabel}
      onConfirm={(date) => props.onConfirm(toCalendarDate(date))}
      onCancel={props.onCancel}
    />
  );
}
