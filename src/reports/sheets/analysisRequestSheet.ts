import type { Part } from '@/domain/entities';
import { groupBySample } from '@/domain/samples';
import { formatDate } from '@/i18n/format';
import { formatLocation, formatPartRoom } from '@/i18n/partLabels';

import { CELL_STYLES } from '../layout/cellStyles';
import type { SheetWriter } from '../layout/SheetWriter';
import { addTable, listWidths, type Column } from '../layout/table';
import { createPartColumns } from './partColumns';
import { addTitle, createSheet, joinLines, type ReportContext } from './reportContext';

const DETAIL_ROW_HEIGHT = 20;
/** Leaves the lab room to write. */
const SAMPLE_ROW_HEIGHT = 33;
const SECTION_GAP = 12;

type Entry = [label: string, value: string | undefined];

function addDetails(
  { t, model, author, language, createdOn }: ReportContext,
  writer: SheetWriter,
  sampleCount: number,
): void {
  const { project } = model;
  const rows: [Entry, Entry][] = [
    [
      [t('reports.sheet.requester'), model.companyName],
      [t('reports.sheet.buildingName'), project.name],
    ],
    [
      [t('clientField.contactName'), joinLines(author.displayName, author.email)],
      [t('projectField.siteAddress'), project.siteAddress],
    ],
    [
      [t('reports.sheet.requestedOn'), formatDate(language, createdOn)],
      [t('projectField.buildingUse'), project.buildingUse],
    ],
    [
      [t('reports.sheet.requestedSamples'), t('reports.sheet.sampleTotal', { count: sampleCount })],
      [t('projectField.yearBuilt'), t('reports.sheet.year', { year: project.yearBuilt })],
    ],
  ];
  for (const [left, right] of rows) {
    writer.addRow(
      [
        { value: left[0], style: CELL_STYLES.label, columnSpan: 2 },
        { value: left[1] ?? null, style: CELL_STYLES.text, columnSpan: 3 },
        { value: right[0], style: CELL_STYLES.label },
        { value: right[1] ?? null, style: CELL_STYLES.text, columnSpan: 3 },
      ],
      DETAIL_ROW_HEIGHT,
    );
  }
}

export function addAnalysisRequestSheet(context: ReportContext): void {
  const { t, model } = context;
  const groups = groupBySample(model.parts, []);
  const firstParts = new Set(groups.map(({ parts }) => parts[0]));
  const partColumns = createPartColumns(context);
  const createLabColumn = (header: string): Column<Part> => ({
    header,
    width: 96,
    getValue: () => null,
  });
  const columns: Column<Part>[] = [
    {
      ...partColumns.sampleId,
      width: 60,
      style: (part) => (firstParts.has(part) ? CELL_STYLES.groupStart : CELL_STYLES.centerMuted),
    },
    partColumns.partNumber,
    partColumns.material,
    {
      header: t('reports.sheet.position'),
      width: 134,
      getValue: (part) => joinLines(formatPartRoom(part), formatLocation(t, part.location)),
    },
    partColumns.sampleCount,
    { ...partColumns.surveyedAt, header: t('reports.sheet.sampledOn') },
    { ...partColumns.surveyedBy, header: t('reports.sheet.sampledBy') },
    createLabColumn(t('reports.sheet.labResult')),
    createLabColumn(t('reports.sheet.labTypes')),
  ];

  const name = t('reports.kind.analysisRequest');
  const writer = createSheet(context, {
    name,
    paper: 'a4Landscape',
    columnWidths: listWidths(columns),
  });
  addTitle(writer, t('reports.documentTitle.analysisRequest'));
  addDetails(context, writer, groups.length);
  writer.addSpace(SECTION_GAP);
  addTable(
    writer,
    columns,
    groups.flatMap(({ parts }) => parts),
    {
      emptyText: t('reports.sheet.noSamples'),
      minRowHeight: SAMPLE_ROW_HEIGHT,
    },
  );
}
