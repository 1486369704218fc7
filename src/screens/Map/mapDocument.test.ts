import { getTranslator } from '@/i18n/i18n';

import { buildRecord } from '../../../test/factories';
import { buildMapHtml, type MapDocument } from './mapDocument';

const DOCUMENT: MapDocument = {
  t: getTranslator('en'),
  language: 'en',
  projectName: 'Minato Office Building',
  drawingName: '1F plan',
  date: '1 May 2026',
  imageUri: 'data:image/jpeg;base64,AAAA',
  parts: [],
  unplottedCount: 0,
};

test('markup in names and rooms stays text', () => {
  const markup = '<u>&';
  const parts = [buildRecord('part', { room: markup, location: markup })];

  const html = buildMapHtml({ ...DOCUMENT, projectName: markup, drawingName: markup, parts });

  expect(html).not.toContain('<u>');
  expect(html.split('&#60;u&#62;&#38;')).toHaveLength(5);
});

test('the legend gives the judgement and level of a part', () => {
  const parts = [buildRecord('part', { judgement: 'present', level: 1 })];

  expect(buildMapHtml({ ...DOCUMENT, parts })).toContain('1F Office · Asbestos present · Level 1');
});

test('a project whose parts are all plotted gets no note about missing markers', () => {
  expect(buildMapHtml(DOCUMENT)).not.toContain('on no map');
});

test('a list of parts that would not fit beside the map follows it', () => {
  const parts = Array.from({ length: 100 }, (_, index) =>
    buildRecord('part', { partNumber: index + 1 }),
  );

  const [mapPage, appendix] = buildMapHtml({ ...DOCUMENT, parts }).split('<div class="appendix">');

  expect(mapPage).not.toContain('class="part"');
  expect(appendix?.match(/class="part"/g)).toHaveLength(100);
});
