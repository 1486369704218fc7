import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartSummary } from '@/domain/findings';
import { createSearchMatcher } from '@/domain/text';
import { formatPartTitle } from '@/i18n/partLabels';

/** Returns the `parts` that contain every word of `query`. */
export function usePartSearch(parts: PartSummary[], query: string): PartSummary[] {
  const { t } = useTranslation();
  const trimmedQuery = query.trim();

  return useMemo(() => {
    if (trimmedQuery === '') return parts;
    const isMatch = createSearchMatcher(trimmedQuery);
    // Translating costs more than matching, and thousands of parts share a few dozen titles.
    const titles = new Map<string, string>();
    return parts.filter((part) => {
      const titleKey = `${part.location}\n${part.materialCategory}`;
      const title = titles.get(titleKey) ?? formatPartTitle(t, part);
      titles.set(titleKey, title);
      const { partNumber, floor, room, materialName, sampleId } = part;
      return isMatch([String(partNumber), floor, room, title, materialName, sampleId]);
    });
  }, [parts, trimmedQuery, t]);
}
