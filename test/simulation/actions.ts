import fc from 'fast-check';

import type { EntityName } from '@/domain/entities';

const DEVICE_COUNT = 3;

/** `index` selects among the records or conflicts that the device has at that moment. */
export type UserAction =
  | { type: 'create' | 'edit' | 'delete' | 'openForm'; entity: EntityName; index: number }
  | { type: 'saveForm' | 'keepMine' | 'keepServer' | 'resend' | 'togglePartner'; index: number };

export type Action = { deviceIndex: number } & (
  | UserAction
  | { type: 'toggleOffline' | 'restart' }
  | { type: 'sync'; lostResponseIndex: number | null; actionInFlight: UserAction | null }
);

const index = fc.nat(5);

function createRecordAction(
  type: 'create' | 'edit' | 'delete' | 'openForm',
  entities: EntityName[],
): fc.Arbitrary<UserAction> {
  return fc.record({ type: fc.constant(type), entity: fc.constantFrom(...entities), index });
}

const userAction: fc.Arbitrary<UserAction> = fc.oneof(
  {
    weight: 5,
    arbitrary: createRecordAction('create', [
      'part',
      'drawing',
      'photo',
      'plot',
      'shape',
      'sample',
      'govReport',
    ]),
  },
  { weight: 5, arbitrary: createRecordAction('edit', ['part']) },
  {
    weight: 3,
    arbitrary: createRecordAction('edit', [
      'project',
      'drawing',
      'plot',
      'shape',
      'sample',
      'govReport',
    ]),
  },
  {
    weight: 3,
    arbitrary: createRecordAction('delete', [
      'part',
      'drawing',
      'photo',
      'plot',
      'shape',
      'sample',
    ]),
  },
  { weight: 2, arbitrary: createRecordAction('openForm', ['part', 'drawing', 'plot']) },
  {
    weight: 7,
    arbitrary: fc.record({
      type: fc.constantFrom('saveForm', 'keepMine', 'keepServer', 'resend'),
      index,
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('togglePartner'), index }) },
);

const deviceAction = fc.oneof(
  { weight: 12, arbitrary: userAction },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('toggleOffline', 'restart') }) },
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      lostResponseIndex: fc.option(fc.nat(3), { freq: 2 }),
      actionInFlight: fc.option(userAction, { freq: 2 }),
    }),
  },
);

export interface History {
  actions: Action[];
  /** How the conflicts that remain after `actions` are resolved, in rotation. */
  finalChoices: ('keepMine' | 'keepServer')[];
}

export const historyArbitrary: fc.Arbitrary<History> = fc.record({
  actions: fc.array(
    fc
      .tuple(fc.nat(DEVICE_COUNT - 1), deviceAction)
      .map(([deviceIndex, action]) => ({ deviceIndex, ...action })),
    { maxLength: 80, size: 'max' },
  ),
  finalChoices: fc.array(fc.constantFrom('keepMine', 'keepServer'), { minLength: 1, maxLength: 4 }),
});
