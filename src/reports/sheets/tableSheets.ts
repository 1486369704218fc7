/** The sheets that consist of one table. */
import type { TFunction } from 'i18next';

import type { Part } from '@/domain/entities';
import { JUDGEMENT_BY_RESULT } from '@/domain/labResults';
import {
  hasAsbestos,
  isUndetermined,
  listQuantityTotals,
  type QuantityTotal,
} from '@/domain/results';
import { groupBySample, listMaterials, type SampleGroup } from '@/domain/samples';
import { formatDate } from '@/i18n/format';
import { formatMaterial } from '@/i18n/partLabels';

import { CELL_STYLES, JUDGEMENT_STYLES } from '../layout/cellStyles';
import { addTable, listWidths, type Column } from '../layout/table';
import { createPartColumns } from './partColumns';
import {
  addTitle,
  addUndeterminedWarning,
  appendFloor,
  createSheet,
  joinLines,
  type ReportContext,
} from './reportContext';

interface TableSheet<Row> {
  name: string;
  columns: Column<Row>[];
  rows: Row[];
  emptyText?: string;
  note?: string;
  warnsOfUndetermined?: boolean;
}

function addTableSheet<Row>(context: ReportContext, table: TableSheet<Row>): void {
  const { name, columns, rows, note, emptyText = context.t('reports.sheet.none') } = table;
  const writer = createSheet(context, {
    name,
    paper: 'a4Landscape',
    columnWidths: listWidths(columns),
  });
  addTitle(writer, appendFloor(context, name));
  if (note) writer.addParagraph(note, CELL_STYLES.note);
  if (table.warnsOfUndetermined) addUndeterminedWarning(context, writer);
  writer.freezeRows(writer.rowCount + 1);
  addTable(writer, columns, rows, { emptyText });
}

export function addAsbestosSheet(context: ReportContext): void {
  const { t, model } = context;
  const columns = createPartColumns(context);
  const { partNumber, floor, room, location, material, judgement, evidence, level } = columns;
  const isIncomplete = model.parts.length === 0 || model.parts.some(isUndetermined);
  addTableSheet(context, {
    name: t('reports.sheet.asbestos'),
    columns: [
      partNumber,
      floor,
      { ...room, width: 116 },
      location,
      { ...material, width: 176 },
      judgement,
      evidence,
      level,
      columns.sampleId,
      columns.quantity,
    ],
    rows: model.parts.filter(hasAsbestos),
    emptyText: t(isIncomplete ? 'reports.sheet.noAsbestosYet' : 'reports.sheet.noAsbestos'),
    warnsOfUndetermined: true,
  });
}

export function addPartsSheet(context: ReportContext): void {
  const columns = createPartColumns(context);
  addTableSheet(context, {
    name: context.t('reports.sheet.parts'),
    columns: [
      columns.partNumber,
      columns.floor,
      columns.room,
      columns.location,
      columns.material,
      columns.judgement,
      columns.evidence,
      columns.level,
      columns.sampleId,
      columns.notes,
    ],
    rows: context.model.parts,
  });
}

export function addNotInspectedSheet(context: ReportContext): void {
  const { t, model } = context;
  const { partNumber, floor, room, location, material, judgement, reason } =
    createPartColumns(context);
  const rows = model.parts.filter((part) => part.inaccessibleReason !== null);
  addTableSheet(context, {
    name: t('reports.sheet.notInspected'),
    columns: [partNumber, floor, room, location, material, judgement, { ...reason, width: 306 }],
    rows,
    note: rows.length > 0 ? t('reports.sheet.notInspectedAdvice') : undefined,
    emptyText: t('reports.sheet.noneNotInspected'),
  });
}

/** Adds nothing when no part has a quantity. */
export function addQuantitiesSheet(context: ReportContext): void {
  const { t, model } = context;
  const rows = listQuantityTotals(model.parts);
  if (rows.length === 0) return;
  const count = model.parts.filter((part) => part.quantity === null).length;
  const amountColumns = (['withAsbestos', 'undetermined', 'absent', 'total'] as const).map(
    (field): Column<QuantityTotal> => ({
      header: t(`reports.sheet.quantity.${field}`),
      width: 110,
      style: (row) =>
        Number.isInteger(row[field]) ? CELL_STYLES.wholeQuantity : CELL_STYLES.quantity,
      getValue: (row) => row[field],
    }),
  );
  addTableSheet<QuantityTotal>(context, {
    name: t('reports.sheet.quantities'),
    columns: [
      {
        header: t('partField.materialCategory'),
        width: 200,
        getValue: (row) => formatMaterial(t, row.materialCategory),
      },
      {
        header: t('reports.sheet.partCount'),
        width: 60,
        style: CELL_STYLES.center,
        getValue: (row) => row.partCount,
      },
      {
        header: t('partField.quantityUnit'),
        width: 60,
        style: CELL_STYLES.center,
        getValue: ({ unit }) => unit && t(`quantityUnit.${unit}`),
      },
      ...amountColumns,
    ],
    rows,
    note: count > 0 ? t('reports.sheet.withoutQuantity', { count }) : undefined,
    warnsOfUndetermined: true,
  });
}

/** Adds the judgement to each part that the sample's result has not decided. */
function formatPartNumbers(t: TFunction, { parts, sample }: SampleGroup<Part>): string {
  const expectedJudgement = sample ? JUDGEMENT_BY_RESULT[sample.result] : 'pendingAnalysis';
  return parts
    .map(({ partNumber, judgement }) =>
      judgement === expectedJudgement
        ? partNumber
        : t('reports.sheet.differingPart', { partNumber, judgement: t(`judgement.${judgement}`) }),
    )
    .join(', ');
}

/** Adds nothing when no part has a sample ID. */
export function addSamplesSheet(context: ReportContext): void {
  const { t, model, language } = context;
  const rows = groupBySample(model.parts, model.samples).filter(({ parts }) => parts.length > 0);
  if (rows.length === 0) return;
  const resultStyles = { detected: JUDGEMENT_STYLES.present, notDetected: JUDGEMENT_STYLES.absent };
  addTableSheet<SampleGroup<Part>>(context, {
    name: t('reports.sheet.samples'),
    columns: [
      {
        header: t('partField.sampleId'),
        width: 60,
        style: CELL_STYLES.centerStrong,
        getValue: (row) => row.sampleId,
      },
      {
        header: t('partField.materialCategory'),
        width: 132,
        getValue: ({ parts }) =>
          joinLines(...listMaterials(parts).map((material) => formatMaterial(t, material))),
      },
      {
        header: t('reports.sheet.partNumbers'),
        width: 112,
        getValue: (group) => formatPartNumbers(t, group),
      },
      {
        header: t('reports.sheet.result'),
        width: 92,
        style: ({ sample }) =>
          sample ? resultStyles[sample.result] : JUDGEMENT_STYLES.pendingAnalysis,
        getValue: ({ sample }) =>
          sample ? t(`sampleResult.${sample.result}`) : t('reports.sheet.noResult'),
      },
      {
        header: t('reports.sheet.asbestosTypes'),
        width: 88,
        getValue: ({ sample }) =>
          joinLines(...(sample?.asbestosTypes ?? []).map((type) => t(`asbestosType.${type}`))),
      },
      {
        header: t('reports.sheet.method'),
        width: 76,
        getValue: ({ sample }) => sample?.method ?? null,
      },
      {
        header: t('reports.sheet.lab'),
        width: 116,
        getValue: ({ sample }) => sample?.labName ?? null,
      },
      {
        header: t('reports.sheet.analysedOn'),
        width: 84,
        style: CELL_STYLES.center,
        getValue: ({ sample }) =>
          sample?.analysedOn ? formatDate(language, sample.analysedOn) : null,
      },
    ],
    rows,
  });
}
