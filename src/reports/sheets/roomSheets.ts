import type { Part, Photo } from '@/domain/entities';
import { groupBy } from '@/domain/groupBy';
import { groupByRoom, type RoomGroup } from '@/domain/rooms';
import { formatDate } from '@/i18n/format';
import { formatLocation, formatPartRoom } from '@/i18n/partLabels';

import { CELL_STYLES } from '../layout/cellStyles';
import type { Cell, SheetWriter } from '../layout/SheetWriter';
import { addHeaderRow, createCells, listWidths, type Column } from '../layout/table';
import { createPartColumns, formatFinding } from './partColumns';
import { createSheet, joinLines, type ReportContext } from './reportContext';

const PHOTO_WIDTH = 174;
const PHOTO_HEIGHT = 132;
const ROOM_HEADING_HEIGHT = 26;

/** A part with its first photo, or one of its further photos. */
interface RoomRow {
  part: Part;
  photo: Photo | undefined;
  isFurtherPhoto: boolean;
}

function createColumns(context: ReportContext): Column<Part>[] {
  const { t, model } = context;
  const columns = createPartColumns(context);
  const extraWidth = model.photos.length > 0 ? 0 : PHOTO_WIDTH / 2;

  function formatDetails(part: Part): string {
    const labelledLines = [columns.evidence, columns.sampleId, columns.quantity].map((column) => {
      const value = column.getValue(part);
      return value !== null && t('reports.sheet.labelled', { label: column.header, value });
    });
    return joinLines(...labelledLines, columns.notes.getValue(part)?.toString());
  }

  return [
    columns.partNumber,
    {
      header: t('reports.sheet.part'),
      width: 100 + extraWidth,
      getValue: (part) =>
        joinLines(formatLocation(t, part.location), columns.material.getValue(part)?.toString()),
    },
    { ...columns.judgement, width: 86, getValue: (part) => formatFinding(t, part, '\n') },
    { header: t('reports.sheet.details'), width: 122 + extraWidth, getValue: formatDetails },
  ];
}

function createRowCells(
  { t, language, images, model }: ReportContext,
  columns: Column<Part>[],
  row: RoomRow,
): Cell[] {
  const { part, photo } = row;
  const cells: Cell[] =
    photo && row.isFurtherPhoto
      ? [
          { value: part.partNumber, style: CELL_STYLES.centerMuted },
          {
            value: t('reports.sheet.furtherPhoto', {
              partNumber: part.partNumber,
              date: formatDate(language, photo.takenAt),
            }),
            style: CELL_STYLES.centerMuted,
            columnSpan: columns.length - 1,
          },
        ]
      : createCells(columns, part);
  if (model.photos.length === 0) return cells;
  const isMissing = photo !== undefined && !images.has(photo.id);
  return [
    ...cells,
    { value: isMissing ? t('reports.sheet.missingPhoto') : null, style: CELL_STYLES.boxedGap },
  ];
}

/** Adds a sheet per floor, on which each room starts a page. */
export function addRoomSheets(context: ReportContext): void {
  const { t, model, images } = context;
  const columns = createColumns(context);
  const photoColumn: Column<Part> = {
    header: t('reports.sheet.photo'),
    width: PHOTO_WIDTH,
    getValue: () => null,
  };
  const allColumns = model.photos.length > 0 ? [...columns, photoColumn] : columns;
  const photosByPart = groupBy(model.photos, ({ part }) => part.id);

  function listRows(part: Part): RoomRow[] {
    const photos = photosByPart.get(part.id)?.map(({ photo }) => photo) ?? [undefined];
    return photos.map((photo, index) => ({ part, photo, isFurtherPhoto: index > 0 }));
  }

  function startRoomPage(writer: SheetWriter, heading: string): void {
    if (writer.rowCount > 0) writer.startPage();
    writer.addParagraph(heading, CELL_STYLES.band, ROOM_HEADING_HEIGHT);
    addHeaderRow(writer, allColumns);
  }

  function addRoom(writer: SheetWriter, group: RoomGroup): void {
    const room = formatPartRoom(group);
    startRoomPage(writer, room);
    group.parts.flatMap(listRows).forEach((row, index) => {
      const cells = createRowCells(context, columns, row);
      const image = row.photo && images.get(row.photo.id);
      const minHeight = image ? PHOTO_HEIGHT : 0;
      if (index > 0 && writer.measureRow(cells, minHeight) > writer.remainingHeight) {
        startRoomPage(writer, t('reports.sheet.continued', { room }));
      }
      const firstRowIndex = writer.rowCount;
      writer.addRow(cells, minHeight);
      if (image)
        writer.addImage(image, { columnIndex: columns.length, firstRowIndex, rowCount: 1 });
    });
  }

  for (const [floor, rooms] of groupBy(groupByRoom(model.parts), (room) => room.floor)) {
    const writer = createSheet(context, {
      name: t('reports.sheet.rooms', { floor }),
      paper: 'a4Portrait',
      columnWidths: listWidths(allColumns),
    });
    for (const room of rooms) addRoom(writer, room);
  }
}
