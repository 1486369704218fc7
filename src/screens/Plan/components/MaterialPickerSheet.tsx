import { useTranslation } from 'react-i18next';

import { LevelBadge } from '@/components/shared/Badge';
import { SearchPickerSheet } from '@/components/shared/overlay/SearchPickerSheet';
import { isMaterialCode, MATERIAL_CODES, MATERIAL_LEVELS } from '@/config/catalogue';
import type { PartOutline } from '@/domain/findings';
import { formatMaterial, parseMaterial } from '@/i18n/partLabels';

interface MaterialPickerSheetProps {
  /** Their free-text materials are offered after the catalogue. */
  planParts: PartOutline[];
  value: string;
  onChange(materialCategory: string): void;
  onClose(): void;
}

export function MaterialPickerSheet({
  planParts,
  value,
  onChange,
  onClose,
}: MaterialPickerSheetProps) {
  const { t } = useTranslation();
  const materials = new Set([...MATERIAL_CODES, ...planParts.map((part) => part.materialCategory)]);
  return (
    <SearchPickerSheet
      title={t('partField.materialCategory')}
      placeholder={t('plan.searchOrType')}
      options={[...materials].map((material) => ({
        value: material,
        label: formatMaterial(t, material),
        trailing: isMaterialCode(material) && <LevelBadge level={MATERIAL_LEVELS[material]} />,
      }))}
      value={value}
      getCreateLabel={(text) => t('plan.useText', { text })}
      onSelect={onChange}
      onCreate={(text) => onChange(parseMaterial(text))}
      onClose={onClose}
    />
  );
}
