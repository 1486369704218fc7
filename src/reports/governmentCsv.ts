import { CSV_COLUMNS } from '@/config/governmentTemplate';
import type { EditableFields, Part, Project } from '@/domain/entities';
import { hasAsbestos } from '@/domain/results';

import { writeCsv } from './files/csv';

/** Writes the header, then one row for each of `parts` that is present or deemed present. */
export function buildGovernmentCsv(
  project: Project,
  form: EditableFields<'govReport'>,
  parts: Part[],
): Uint8Array {
  const rows = parts
    .filter(hasAsbestos)
    .map((part) => CSV_COLUMNS.map(([, getValue]) => getValue({ project, form, part }) ?? null));
  return writeCsv([CSV_COLUMNS.map(([header]) => header), ...rows]);
}
