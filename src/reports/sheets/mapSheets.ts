import { JUDGEMENTS, LEVELS, type Judgement, type Part } from '@/domain/entities';
import { hasAsbestos } from '@/domain/results';
import { formatPartTitle } from '@/i18n/partLabels';
import { JUDGEMENT_APPEARANCE, MARKER_SYMBOLS } from '@/theme/appearance';

import {
  CELL_STYLES,
  LEGEND_JUDGEMENT_STYLES,
  LEGEND_SYMBOL_STYLES,
  LEVEL_STYLES,
} from '../layout/cellStyles';
import type { Cell, SheetWriter } from '../layout/SheetWriter';
import type { LocationMap } from '../reportModel';
import { addTitle, createSheet, type ReportContext } from './reportContext';

/** The map, then the legend's number, room, part and judgement. */
const COLUMN_WIDTHS = [860, 30, 84, 150, 76];
const LEGEND_COLUMN_COUNT = COLUMN_WIDTHS.length - 1;
const FILLER_HEIGHT = 15;

function getSymbol(judgement: Judgement): string {
  return MARKER_SYMBOLS[JUDGEMENT_APPEARANCE[judgement].markerShape];
}

/** The rows that open the legend on each page: the symbols, the area colours and the headers. */
function createKeyRows({ t }: ReportContext, map: LocationMap): Cell[][] {
  const createKeyRow = (symbol: Cell, text: string): Cell[] => [
    symbol,
    { value: text, style: CELL_STYLES.legend, columnSpan: LEGEND_COLUMN_COUNT - 1 },
  ];
  const levels = map.shapes.some((shape) => shape.kind === 'impact') ? LEVELS : [];
  const headers = [
    t('partField.partNumber'),
    t('partField.room'),
    t('reports.sheet.part'),
    t('partField.judgement'),
  ];
  return [
    [
      {
        value: t('reports.sheet.legend'),
        style: CELL_STYLES.header,
        columnSpan: LEGEND_COLUMN_COUNT,
      },
    ],
    ...JUDGEMENTS.map((judgement) =>
      createKeyRow(
        { value: getSymbol(judgement), style: LEGEND_SYMBOL_STYLES[judgement] },
        t(`judgement.${judgement}`),
      ),
    ),
    ...levels.map((level) =>
      createKeyRow(
        { value: t('level.short', { level }), style: LEVEL_STYLES[level] },
        t('reports.sheet.impactArea', { level }),
      ),
    ),
    [],
    map.parts.length > 0 ? headers.map((value) => ({ value, style: CELL_STYLES.header })) : [],
  ];
}

function createPartRow({ t }: ReportContext, part: Part): Cell[] {
  const level =
    hasAsbestos(part) && part.level ? ` ${t('level.short', { level: part.level })}` : '';
  return [
    { value: part.partNumber, style: CELL_STYLES.legendCenter },
    { value: part.room, style: CELL_STYLES.legend },
    { value: formatPartTitle(t, part), style: CELL_STYLES.legend },
    {
      value: `${getSymbol(part.judgement)} ${t(`judgementShort.${part.judgement}`)}${level}`,
      style: LEGEND_JUDGEMENT_STYLES[part.judgement],
    },
  ];
}

/** Adds the map beside as many of `partRows` as fit on one page, and returns the rest. */
function addMapPage(
  context: ReportContext,
  writer: SheetWriter,
  map: LocationMap,
  partRows: Cell[][],
): Cell[][] {
  const image = context.images.get(map.drawing.id);
  const blankCell: Cell = { value: null, style: CELL_STYLES.blank };
  const firstRowIndex = writer.rowCount;
  createKeyRows(context, map).forEach((cells, index) => {
    const gapCell = { value: context.t('reports.sheet.missingDrawing'), style: CELL_STYLES.gap };
    writer.addRow([!image && index === 0 ? gapCell : blankCell, ...cells]);
  });

  let addedCount = 0;
  for (const cells of partRows) {
    const row = [blankCell, ...cells];
    if (addedCount > 0 && writer.measureRow(row) > writer.remainingHeight) break;
    writer.addRow(row);
    addedCount += 1;
  }
  if (image) {
    while (writer.remainingHeight >= FILLER_HEIGHT) writer.addSpace(FILLER_HEIGHT);
    writer.addImage(image, { columnIndex: 0, firstRowIndex, isTopAligned: true });
  }
  return partRows.slice(addedCount);
}

/** Adds a sheet per map. A legend longer than a page continues beside a copy of the map. */
export function addMapSheets(context: ReportContext): void {
  const { t, model } = context;
  for (const map of model.maps) {
    const { name } = map.drawing;
    const writer = createSheet(context, {
      name: t('reports.sheet.mapName', { name }),
      paper: 'a3Landscape',
      columnWidths: COLUMN_WIDTHS,
    });
    addTitle(writer, t('reports.sheet.mapTitle', { name }));
    if (model.unplottedCount > 0) {
      const note = t('reports.sheet.unplotted', { count: model.unplottedCount });
      writer.addParagraph(note, CELL_STYLES.note);
    }
    writer.repeatRows(0);
    let partRows = map.parts.map((part) => createPartRow(context, part));
    do {
      partRows = addMapPage(context, writer, map, partRows);
      if (partRows.length > 0) writer.startPage();
    } while (partRows.length > 0);
  }
}
