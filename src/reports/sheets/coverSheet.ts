import { LEVELS, type Judgement, type Part, type User } from '@/domain/entities';
import { hasAsbestos } from '@/domain/results';
import { formatDate, formatNumber } from '@/i18n/format';

import { CELL_STYLES, JUDGEMENT_STYLES, type CellStyle } from '../layout/cellStyles';
import type { SheetWriter } from '../layout/SheetWriter';
import {
  addUndeterminedWarning,
  appendFloor,
  createSheet,
  joinLines,
  PARAGRAPH_GAP,
  type ReportContext,
} from './reportContext';

const COLUMN_WIDTHS = [140, 90, 90, 90, 90];
const ROW_HEIGHT = 20;
const HEADING_HEIGHT = 22;
const SECTION_GAP = 10;
const TOTAL_ORDER: Judgement[] = [
  'present',
  'deemedPresent',
  'absent',
  'pendingAnalysis',
  'unsurveyed',
];

function addHeading(writer: SheetWriter, heading: string): void {
  writer.addSpace(SECTION_GAP);
  writer.addParagraph(heading, CELL_STYLES.heading, HEADING_HEIGHT);
}

function addSection(
  writer: SheetWriter,
  heading: string,
  entries: [string, string | null | undefined][],
): void {
  addHeading(writer, heading);
  for (const [label, value] of entries) {
    if (!value) continue;
    const valueCell = { value, style: CELL_STYLES.text, columnSpan: COLUMN_WIDTHS.length - 1 };
    writer.addRow([{ value: label, style: CELL_STYLES.label }, valueCell], ROW_HEIGHT);
  }
}

/** Lists who judged a part, or the report's author while nobody has. */
function listSurveyors({ model, author }: ReportContext): User[] {
  const userIds = new Set(model.parts.map((part) => part.surveyedBy));
  const surveyors = [...model.usersById.values()].filter(({ id }) => userIds.has(id));
  return surveyors.length > 0 ? surveyors : [author];
}

function addDetails(context: ReportContext, writer: SheetWriter): void {
  const { t, language, model } = context;
  const { project, client } = model;
  const surveyors = listSurveyors(context).map(({ displayName, qualificationNo }) =>
    qualificationNo
      ? t('reports.sheet.qualifiedSurveyor', { displayName, qualificationNo })
      : displayName,
  );
  const from = formatDate(language, project.surveyFrom);
  const period = project.surveyTo
    ? t('reports.sheet.period', { from, to: formatDate(language, project.surveyTo) })
    : t('reports.sheet.openPeriod', { from });

  addSection(writer, t('projectField.clientId'), [
    [t('clientField.name'), client?.name],
    [t('clientField.address'), client?.address],
    [t('clientField.contactName'), client?.contactName],
  ]);
  addSection(writer, t('reports.sheet.building'), [
    [t('reports.sheet.buildingName'), project.name],
    [t('projectField.siteAddress'), project.siteAddress],
    [t('projectField.buildingUse'), project.buildingUse],
    [t('projectField.structure'), t(`structure.${project.structure}`)],
    [t('projectField.floorAreaM2'), formatNumber(language, project.floorAreaM2)],
    [t('projectField.constructionStart'), formatDate(language, project.constructionStart)],
    [t('projectField.yearBuilt'), t('reports.sheet.year', { year: project.yearBuilt })],
  ]);
  addSection(writer, t('reports.sheet.survey'), [
    [t('reports.sheet.surveyPeriod'), period],
    [t('reports.sheet.scope'), model.floor && t('reports.sheet.floorOnly', { floor: model.floor })],
    [t('reports.sheet.company'), model.companyName],
    [t('reports.sheet.surveyor'), joinLines(...surveyors)],
  ]);
}

function addTotals(context: ReportContext, writer: SheetWriter): void {
  const { t, model } = context;

  function addTotal(label: string, style: CellStyle, parts: Part[], hasLevels: boolean): void {
    const levelCounts = LEVELS.map((level) =>
      hasLevels ? parts.filter((part) => hasAsbestos(part) && part.level === level).length : '–',
    );
    writer.addRow(
      [
        { value: label, style },
        { value: parts.length, style: CELL_STYLES.centerStrong },
        ...levelCounts.map((value) => ({ value, style: CELL_STYLES.center })),
      ],
      ROW_HEIGHT,
    );
  }

  addHeading(writer, t('reports.sheet.results'));
  const headers = [
    t('partField.judgement'),
    t('reports.sheet.partCount'),
    ...LEVELS.map((level) => t('level.long', { level })),
  ];
  writer.addRow(
    headers.map((value) => ({ value, style: CELL_STYLES.header })),
    ROW_HEIGHT,
  );
  for (const judgement of TOTAL_ORDER) {
    const parts = model.parts.filter((part) => part.judgement === judgement);
    addTotal(
      t(`judgement.${judgement}`),
      JUDGEMENT_STYLES[judgement],
      parts,
      hasAsbestos({ judgement }),
    );
  }
  addTotal(t('reports.sheet.total'), CELL_STYLES.centerStrong, model.parts, true);
  writer.addSpace(PARAGRAPH_GAP);
  addUndeterminedWarning(context, writer);
  const count = model.parts.filter((part) => part.inaccessibleReason !== null).length;
  if (count > 0)
    writer.addParagraph(t('reports.sheet.notInspectedCount', { count }), CELL_STYLES.note);
}

export function addCoverSheet(context: ReportContext): void {
  const { t, model, language, createdOn } = context;
  const writer = createSheet(context, {
    name: t('reports.sheet.cover'),
    paper: 'a4Portrait',
    columnWidths: COLUMN_WIDTHS,
  });
  writer.addSpace(SECTION_GAP);
  writer.addParagraph(t(`reports.documentTitle.${model.kind}`), CELL_STYLES.coverTitle, 44);
  writer.addParagraph(appendFloor(context, model.project.name), CELL_STYLES.coverSubtitle, 28);
  writer.addParagraph(formatDate(language, createdOn), CELL_STYLES.coverCaption);
  addDetails(context, writer);
  addTotals(context, writer);
  writer.fitToOnePage();
}
