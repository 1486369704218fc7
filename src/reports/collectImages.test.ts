import { createJpeg } from '../../test/reports/createJpeg';
import { buildLargeSurvey } from '../../test/reports/sampleRecords';
import { collectImages, type ImageSources } from './collectImages';
import { createReportModel } from './reportModel';

const IMAGE = createJpeg(80, 60);
const SOURCES: ImageSources = { renderMap: async () => IMAGE, readFile: async () => IMAGE.bytes };
const model = createReportModel(buildLargeSurvey({ partCount: 4, mapCount: 2, photoCount: 20 }), {
  kind: 'prelim',
  floor: null,
  includesPhotos: true,
});

test('collects every map and photo', async () => {
  const images = await collectImages(model, SOURCES, new AbortController().signal, jest.fn());

  expect(images.size).toBe(22);
});

test('leaves out a photo whose file is not a JPEG', async () => {
  const sources = { ...SOURCES, readFile: async () => Buffer.from('not an image') };

  const images = await collectImages(model, sources, new AbortController().signal, jest.fn());

  expect([...images.keys()]).toEqual(model.maps.map(({ drawing }) => drawing.id));
});

test('stops after the current image when it is cancelled', async () => {
  const controller = new AbortController();

  const images = await collectImages(model, SOURCES, controller.signal, () => controller.abort());

  expect(images.size).toBe(1);
});
