import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { FieldRow } from '@/components/shared/form/FieldFrame';
import { FormField } from '@/components/shared/form/FormField';
import { SegmentedField } from '@/components/shared/form/SegmentedField';
import { Text } from '@/components/shared/Text';
import { WORK_TYPES } from '@/domain/entities';
import { FORM_ITEMS, FORM_SECTIONS, type FormItem } from '@/domain/governmentForm';

import type { GovernmentForm } from '../hooks/useGovernmentForm';
import { ItemField } from './ItemField';

function isWorkDate({ name }: FormItem): boolean {
  return name === 'workStart' || name === 'workEnd';
}

export function FormSections({ form }: { form: GovernmentForm }) {
  const { t } = useTranslation();
  const renderItem = (item: FormItem) => <ItemField key={item.name} form={form} item={item} />;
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
          <FieldRow>{FORM_ITEMS.filter(isWorkDate).map(renderItem)}</FieldRow>
        </>
      )}
      {FORM_ITEMS.filter((item) => item.section === section && !isWorkDate(item)).map(renderItem)}
    </Card>
  ));
}
