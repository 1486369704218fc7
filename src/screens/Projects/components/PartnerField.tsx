import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { ListRow } from '@/components/shared/ListRow';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { listCompanies } from '@/repositories/directory';
import { spacing } from '@/theme/theme';

interface PartnerFieldProps {
  value: string[];
  onChange(companyIds: string[]): void;
}

export function PartnerField({ value, onChange }: PartnerFieldProps) {
  const { t } = useTranslation();
  const partners = useLiveQuery(['company'], listCompanies, []).filter(
    (company) => company.type === 'partner',
  );
  return (
    <FieldFrame
      isOptional
      label={t('projectField.partnerCompanyIds')}
      hint={t(partners.length > 0 ? 'projects.partnersHint' : 'projects.noPartners')}
    >
      <View style={styles.rows}>
        {partners.map(({ id, name }) => {
          const isAssigned = value.includes(id);
          return (
            <ListRow
              key={id}
              role="checkbox"
              title={name}
              isSelected={isAssigned}
              onPress={() =>
                onChange(isAssigned ? value.filter((otherId) => otherId !== id) : [...value, id])
              }
            />
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
