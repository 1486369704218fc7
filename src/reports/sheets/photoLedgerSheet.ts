import { formatDate } from '@/i18n/format';
import { formatLocation, formatMaterial, formatPartRoom } from '@/i18n/partLabels';

import { CELL_STYLES, JUDGEMENT_STYLES, type CellStyle } from '../layout/cellStyles';
import type { Cell } from '../layout/SheetWriter';
import type { PartPhoto } from '../reportModel';
import { formatFinding } from './partColumns';
import { addTitle, createSheet, joinLines, type ReportContext } from './reportContext';

/** The photo, then a caption's label and value. */
const COLUMN_WIDTHS = [286, 68, 160];
/** Seven rows of this height, three times over, fill an A4 page and leave room for longer text. */
const CAPTION_ROW_HEIGHT = 30;
const PHOTO_GAP = 12;
const GAP_ROW_INDEX = 3;

function createPhotoRows(
  { t, language, images }: ReportContext,
  { part, photo }: PartPhoto,
): Cell[][] {
  const captions: [string, Cell['value'], CellStyle?][] = [
    [t('reports.sheet.partNumber'), part.partNumber, CELL_STYLES.strong],
    [t('partField.room'), formatPartRoom(part)],
    [t('partField.location'), formatLocation(t, part.location)],
    [
      t('partField.materialCategory'),
      joinLines(formatMaterial(t, part.materialCategory), part.materialName),
    ],
    [t('partField.judgement'), formatFinding(t, part), JUDGEMENT_STYLES[part.judgement]],
    [t('partField.sampleId'), part.sampleId],
    [t('reports.sheet.takenOn'), formatDate(language, photo.takenAt)],
  ];

  function createFrameCell(rowIndex: number): Cell {
    if (rowIndex === 0) return { value: null, style: CELL_STYLES.frameTop };
    if (rowIndex === captions.length - 1) return { value: null, style: CELL_STYLES.frameBottom };
    const marksGap = rowIndex === GAP_ROW_INDEX && !images.has(photo.id);
    return {
      value: marksGap ? t('reports.sheet.missingPhoto') : null,
      style: CELL_STYLES.frameSide,
    };
  }

  return captions.map(([label, value, style = CELL_STYLES.text], rowIndex) => [
    createFrameCell(rowIndex),
    { value: label, style: CELL_STYLES.label },
    { value, style },
  ]);
}

/** Adds nothing when the report has no photos. */
export function addPhotoLedgerSheet(context: ReportContext): void {
  const { t, model, images } = context;
  if (model.photos.length === 0) return;
  const name = t('reports.sheet.photos');
  const writer = createSheet(context, { name, paper: 'a4Portrait', columnWidths: COLUMN_WIDTHS });
  addTitle(writer, name);
  writer.repeatRows(0);

  model.photos.forEach((partPhoto, index) => {
    const rows = createPhotoRows(context, partPhoto);
    const height = rows.reduce((sum, row) => sum + writer.measureRow(row, CAPTION_ROW_HEIGHT), 0);
    if (index > 0) {
      if (PHOTO_GAP + height > writer.remainingHeight) writer.startPage();
      else writer.addSpace(PHOTO_GAP);
    }
    const firstRowIndex = writer.rowCount;
    rows.forEach((row) => writer.addRow(row, CAPTION_ROW_HEIGHT));
    const image = images.get(partPhoto.photo.id);
    if (image) writer.addImage(image, { columnIndex: 0, firstRowIndex });
  });
}
