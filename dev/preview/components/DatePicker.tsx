import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { toCalendarDate } from '@/domain/calendarDate';
import type { DatePickerProps } from '@/platform/media';
import { colors, radius, sizes, spacing } from '@/theme/theme';

const WEEKDAY_COUNT = 7;
const GRID_DAY_COUNT = 6 * WEEKDAY_COUNT;
const MONTH_FORMAT = { year: 'numeric', month: 'long' } as const;
const INPUT_STYLE = { position: 'absolute', inset: 0, width: '100%', opacity: 0 } as const;

export function DatePicker(props: DatePickerProps): ReactElement | null {
  return props.isOpen ? <CalendarSheet {...props} /> : null;
}

function CalendarSheet(props: DatePickerProps): ReactElement {
  const [value, setValue] = useState(props.value);
  const date = parseISO(value);
  const firstDay = startOfWeek(startOfMonth(date));
  const days = Array.from({ length: GRID_DAY_COUNT }, (_, index) => addDays(firstDay, index));

  function formatDay(day: Date, options: Intl.DateTimeFormatOptions): string {
    return day.toLocaleDateString(props.locale, options);
  }

  function renderMonthButton(icon: 'chevron-left' | 'chevron-right', offset: number): ReactElement {
    const target = addMonths(date, offset);
    const label = formatDay(target, MONTH_FORMAT);
    const selectMonth = (): void => setValue(toCalendarDate(target));
    return <IconButton variant="field" icon={icon} label={label} onPress={selectMonth} />;
  }

  function renderDay(day: Date): ReactElement {
    if (day.getMonth() !== date.getMonth()) return <View key={+day} style={styles.cell} />;
    const isSelected = toCalendarDate(day) === value;
    return (
      <Touchable
        key={+day}
        aria-label={formatDay(day, { dateStyle: 'long' })}
        onPress={() => setValue(toCalendarDate(day))}
        style={styles.cell}
      >
        <View style={[styles.day, isSelected && styles.selectedDay]}>
          <Text variant="strong" color={isSelected ? colors.textInverse : colors.text}>
            {day.getDate()}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Sheet
      title={props.title}
      onClose={props.onCancel}
      footer={<Button label={props.confirmLabel} onPress={() => props.onConfirm(value)} />}
    >
      <View style={styles.header}>
        {renderMonthButton('chevron-left', -1)}
        <View style={styles.month}>
          <Text variant="heading">{formatDay(date, MONTH_FORMAT)}</Text>
          <Icon name="chevron-down" size={18} color={colors.textSecondary} />
          {/* The browser's own picker, invisible over the title, jumps to a distant year. */}
          <input
            type="date"
            aria-label={props.title}
            max="9999-12-31"
            value={value}
            onClick={({ currentTarget }) => currentTarget.showPicker()}
            onChange={({ target }) => target.value && setValue(target.value)}
            style={INPUT_STYLE}
          />
        </View>
        {renderMonthButton('chevron-right', 1)}
      </View>
      <View style={styles.grid}>
        {days.slice(0, WEEKDAY_COUNT).map((day) => (
          <View key={day.getDay()} style={[styles.cell, styles.weekday]}>
            <Text variant="label">{formatDay(day, { weekday: 'short' })}</Text>
          </View>
        ))}
        {days.map(renderDay)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  month: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', height: sizes.touchTarget, alignItems: 'center' },
  weekday: { height: spacing.xl },
  day: {
    width: sizes.touchTarget - spacing.xs,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  selectedDay: { backgroundColor: colors.accent },
});
