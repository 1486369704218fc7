import { buildPartSummary } from '../../test/buildPartSummary';
import { buildRecord } from '../../test/factories';
import { findNextUnsurveyedPart, getSuggestedLevel, getSurveyStamp } from './findings';

describe('getSuggestedLevel', () => {
  it.each([
    ['sprayedCoating', 1],
    ['insulation', 2],
    ['vinylFloorTile', 3],
  ])('suggests for %s level %i', (materialCategory, expectedLevel) => {
    expect(getSuggestedLevel(materialCategory)).toBe(expectedLevel);
  });

  it('suggests no level for free text', () => {
    expect(getSuggestedLevel('吹付けロックウール')).toBeNull();
  });
});

describe('getSurveyStamp', () => {
  const now = '2026-05-01T00:00:00.000Z';
  const earlierStamp = { surveyedBy: 'first-user', surveyedAt: '2026-04-01T00:00:00.000Z' };
  const newStamp = { surveyedBy: 'second-user', surveyedAt: now };
  const unsurveyed = buildRecord('part');
  const absent = buildRecord('part', { judgement: 'absent', ...earlierStamp });

  it('credits the user who changes the judgement', () => {
    expect(getSurveyStamp(absent, { ...absent, judgement: 'present' }, 'second-user', now)).toEqual(
      newStamp,
    );
  });

  it('credits the user who finds a part inaccessible', () => {
    expect(
      getSurveyStamp(
        unsurveyed,
        { ...unsurveyed, inaccessibleReason: 'Locked' },
        'second-user',
        now,
      ),
    ).toEqual(newStamp);
  });

  it('keeps the stamp when the judgement stays', () => {
    expect(
      getSurveyStamp(absent, { ...absent, materialName: 'Board' }, 'second-user', now),
    ).toEqual(earlierStamp);
  });

  it('clears the stamp of a part that becomes unsurveyed', () => {
    expect(getSurveyStamp(absent, unsurveyed, 'second-user', now)).toEqual({
      surveyedBy: null,
      surveyedAt: null,
    });
  });
});

describe('findNextUnsurveyedPart', () => {
  const first = buildPartSummary();
  const judged = buildPartSummary({ judgement: 'absent' });
  const inaccessible = buildPartSummary({ inaccessibleReason: 'Locked' });
  const last = buildPartSummary();
  const parts = [first, judged, inaccessible, last];

  it('starts at the first part', () => {
    expect(findNextUnsurveyedPart(parts)).toBe(first);
  });

  it('skips judged parts and parts that could not be inspected', () => {
    expect(findNextUnsurveyedPart(parts, first.id)).toBe(last);
  });

  it('wraps around to an earlier part', () => {
    expect(findNextUnsurveyedPart(parts, last.id)).toBe(first);
  });

  it('never returns the current part', () => {
    expect(findNextUnsurveyedPart([first, judged], first.id)).toBeUndefined();
  });
});
