import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/entities';
import { formatDate } from '@/i18n/format';
import { useLanguage } from '@/i18n/LanguageProvider';
import { useServices } from '@/platform/ServicesContext';

import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange(value: CalendarDate | null): void;
  /** Where the picker starts while `value` is null. Defaults to today. */
  initialDate?: CalendarDate;
}

export function DateField({ value, onChange, initialDate, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { DatePicker, clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="calendar"
        text={value && formatDate(language, value)}
        placeholder={t('form.chooseDate')}
        onPress={() => setIsOpen(true)}
        onClear={field.isOptional ? () => onChange(null) : undefined}
      />
      <DatePicker
        isOpen={isOpen}
        title={field.label}
        value={value ?? initialDate ?? toCalendarDate(clock.now())}
        locale={language}
        confirmLabel={t('action.done')}
        cancelLabel={t('action.cancel')}
        onConfirm={(date) => {
          setIsOpen(false);
          onChange(date);
        }}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
