import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/shared/overlay/Sheet';
import { EMPTY_PATCH, planBulkEdit, type FindingPatch } from '@/domain/bulkEdit';
import {
  isLevelMissing,
  isLevelRequired,
  type FindingChange,
  type PartSummary,
} from '@/domain/findings';
import { listMaterials, optionalSampleId } from '@/domain/samples';
import { useDiscardQuestion } from '@/hooks/useLeaveGuard';

import { useSampleGroups } from '../hooks/useSampleGroups';
import { BulkSaveFooter } from './BulkSaveFooter';
import { EvidenceField, JudgementField, LevelField } from './FindingFields';
import { SampleIdField } from './SampleIdField';

interface BulkEditSheetProps {
  projectId: string;
  parts: PartSummary[];
  onSave(changes: FindingChange[]): void;
  onClose(): void;
}

/** Sets the judgement, level, evidence or sample ID of all `parts`. */
export function BulkEditSheet({ projectId, parts, onSave, onClose }: BulkEditSheetProps) {
  const { t } = useTranslation();
  const askToDiscard = useDiscardQuestion();
  const sampleGroups = useSampleGroups(projectId);
  const [choices, setChoices] = useState(EMPTY_PATCH);
  const [sampleIdText, setSampleIdText] = useState('');

  const sampleId = optionalSampleId.safeParse(sampleIdText);
  const changes = planBulkEdit(parts, { ...choices, sampleId: sampleId.data ?? null });
  const hasLevel = parts.some((part) => isLevelRequired(choices.judgement ?? part.judgement));
  const missingLevelCount = changes.filter(({ finding }) => isLevelMissing(finding)).length;

  /** Tapping the selected tile clears the choice. */
  function bindChoice<Field extends 'judgement' | 'level' | 'evidence'>(field: Field) {
    return {
      value: choices[field],
      onChange: (value: FindingPatch[Field]) =>
        setChoices({ ...choices, [field]: value === choices[field] ? null : value }),
    };
  }

  async function close(): Promise<void> {
    if (changes.length === 0 || (await askToDiscard())) onClose();
  }

  return (
    <Sheet
      title={t('survey.selection.edit', { count: parts.length })}
      subtitle={t('survey.bulk.subtitle')}
      onClose={() => void close()}
      footer={
        <BulkSaveFooter
          changes={changes}
          disabled={!sampleId.success || missingLevelCount > 0}
          onSave={() => onSave(changes)}
        />
      }
    >
      <JudgementField {...bindChoice('judgement')} />
      {hasLevel && (
        <LevelField
          {...bindChoice('level')}
          hint={t('survey.bulk.levelHint')}
          error={
            missingLevelCount > 0
              ? t('survey.bulk.levelMissing', { count: missingLevelCount })
              : undefined
          }
        />
      )}
      <EvidenceField {...bindChoice('evidence')} />
      <SampleIdField
        value={sampleIdText}
        onChange={setSampleIdText}
        error={sampleId.success ? undefined : t('validation.nameTooLong')}
        groups={sampleGroups}
        materialCategories={listMaterials(parts)}
      />
    </Sheet>
  );
}
