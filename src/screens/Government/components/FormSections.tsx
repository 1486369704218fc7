import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { FieldRow } from '@/components/shared/form/FieldFrame';
import { FormField } from '@/components/shared/form/FormField';
import { SegmentedField } from '@/components/shared/form/SegmentedField';
import { Text } from '@/components/shared/Text';
import { WORK_TYPES } from '@/domain/entities';
import { FORM_ITEMS, FORM_SECTIONS, type FormItem } from '@/domain/governmentForm';
import type { Issue } from '@/domain/governmentIssues';
import type { Language } from '@/i18n/i18n';
import { useLanguage } from '@/i18n/LanguageProvider';

import type { GovernmentForm } from '../hooks/useGovernmentForm';
import { ItemField } from './ItemField';

/** The width that keeps the longest date on one line. */
const DATE_FIELD_WIDTHS: Record<Language, number> = { en: 140, ja: 180 };

function isWorkDate({ name }: FormItem): boolean {
  return name === 'workStart' || name === 'workEnd';
}

function formatError(
  t: TFunction,
  { code, digitCount = 0, enteredCount: count = 0 }: Issue,
): string {
  if (code !== 'digitCount') return t(`government.error.${code}`, { digitCount });
  return count < digitCount
    ? t('government.error.tooFewDigits', { count, digitCount })
    : t('government.error.tooManyDigits', { count, digitCount });
}

export function FormSections({ form }: { form: GovernmentForm }) {
  const { t } = useTranslation();
  const { language } = useLanguage();

  function renderItem(item: FormItem) {
    const issue = form.fieldIssues.find(({ name }) => name === item.name);
    return (
      <ItemField
        key={item.name}
        control={form.control}
        item={item}
        issueMessage={issue && formatError(t, issue)}
        isOptional={!item.isRequired(form.facts)}
        isReadOnly={form.isReadOnly}
        initialDate={item.name === 'workEnd' ? form.values.workStart || undefined : undefined}
      />
    );
  }

  return FORM_SECTIONS.map((section) => (
    <Card key={section}>
      <Text variant="heading" role="heading">
        {t(`government.section.${section}`)}
      </Text>
      {section === 'works' && (
        <>
          <FormField
            control={form.control}
            name="workType"
            render={(field) => (
              <SegmentedField
                {...field}
                label={t('government.field.workType')}
                options={WORK_TYPES.map((value) => ({ value, label: t(`workType.${value}`) }))}
                disabled={form.isReadOnly}
              />
            )}
          />
          <FieldRow minFieldWidth={DATE_FIELD_WIDTHS[language]}>
            {FORM_ITEMS.filter(isWorkDate).map(renderItem)}
          </FieldRow>
        </>
      )}
      {FORM_ITEMS.filter((item) => item.section === section && !isWorkDate(item)).map(renderItem)}
    </Card>
  ));
}
