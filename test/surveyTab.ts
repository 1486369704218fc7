import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Part } from '@/domain/entities';

import { openProject, press, renderApp, t, type RenderedApp } from './renderApp';
import { seedProject, type ProjectSeed, type SeededProject } from './seedProject';

/** Signs in as a surveyor and opens the Survey tab of a project with `parts`. */
export async function openSurveyTab(
  parts: ProjectSeed['parts'],
  { isTablet = false } = {},
): Promise<RenderedApp<SeededProject>> {
  const app = await renderApp({
    role: 'surveyor',
    isTablet,
    seed: ({ api }) => seedProject(api, { project: { status: 'surveying' }, parts }),
  });
  await openProject(app.seeded.project.name, t('projectTab.Survey'));
  return app;
}

export async function typeInto(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function syncNow(): Promise<void> {
  return press(t('syncBar.syncNow'));
}

/** Syncs, and waits until the server's part has the `expected` fields. */
export async function expectServerPart(
  app: RenderedApp<SeededProject>,
  partNumber: number,
  expected: Partial<Part>,
): Promise<void> {
  await app.notifyChange();
  const { id } = app.seeded.parts[partNumber - 1];
  await waitFor(async () => expect(await app.api.getRecord('part', id)).toMatchObject(expected));
}
