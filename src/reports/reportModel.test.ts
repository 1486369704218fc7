import { buildRecord } from '../../test/factories';
import { buildParts, buildProjectRecords } from '../../test/reports/sampleRecords';
import { createReportModel, listReportFloors, type ReportScope } from './reportModel';

const SECOND_FLOOR: ReportScope = { kind: 'prelim', floor: '2F', includesPhotos: true };
const PARTS = buildParts({ floor: '1F' }, { floor: '2F' }, { floor: '2階' });

test('a floor with two spellings is offered once', () => {
  expect(listReportFloors(PARTS)).toEqual(['1F', '2F']);
});

test('a report of one floor has its parts under every spelling', () => {
  const model = createReportModel(buildProjectRecords({ parts: PARTS }), SECOND_FLOOR);

  expect(model.parts.map((part) => part.partNumber)).toEqual([2, 3]);
});

test('the legend explains a marker whose part is on another floor', () => {
  const drawing = buildRecord('drawing');
  const plots = PARTS.map((part) =>
    buildRecord('plot', { partId: part.id, drawingId: drawing.id }),
  );
  const records = buildProjectRecords({ parts: PARTS, drawings: [drawing], plots });

  const [map] = createReportModel(records, SECOND_FLOOR).maps;

  expect(map?.parts.map((part) => part.partNumber)).toEqual([1, 2, 3]);
});
