import { randomUUID } from 'node:crypto';

import { requestSession, type Session } from '@/api/auth';
import { ENTITY_NAMES } from '@/db/registry';
import type { FieldValues } from '@/domain/changes';
import type { EntityName } from '@/domain/entities';
import { listNotSentEntries } from '@/repositories/notSent';
import { listBaseRecords } from '@/repositories/replica/baseRecords';
import { listRows } from '@/repositories/replica/rows';

import type { ApiSession } from '../../dev/server/ApiSession';
import { buildFields } from '../factories';
import type { RealServer } from '../realServer';
import { seedProject } from '../seedProject';
import type { Action, History } from './actions';
import { EditLedger } from './EditLedger';
import { SimulatedDevice } from './SimulatedDevice';
import { SimulatedUser, type Scenario } from './SimulatedUser';

const MAX_SETTLE_ROUND_COUNT = 20;
const PARTNER_INDEX = 2;
const PROJECT_ENTITIES = ENTITY_NAMES.filter((entity) => entity !== 'client');

export interface Team {
  apiUrl: string;
  /** The admin's, the surveyor's and the partner's. */
  sessions: Session[];
  /** Seeds projects and reads the server's state. */
  observer: ApiSession;
  partnerCompanyId: string;
}

export async function createTeam(server: RealServer): Promise<Team> {
  const company = await server.createCompany();
  const partner = await company.addPartner();
  const accounts = [company.admin, await company.addSurveyor(), partner];
  const sessions = await Promise.all(
    accounts.map(({ api, email, password }) => requestSession(api.http, { email, password })),
  );
  return {
    apiUrl: server.url,
    sessions,
    observer: company.admin.api,
    partnerCompanyId: partner.user.companyId,
  };
}

function sortById(records: FieldValues[]): FieldValues[] {
  return [...records].sort((left, right) => String(left.id).localeCompare(String(right.id)));
}

/** One history on a new project and three new devices. */
export class Simulation {
  private constructor(
    private readonly team: Team,
    private readonly scenario: Scenario,
    private readonly participants: { device: SimulatedDevice; user: SimulatedUser }[],
  ) {}

  static async start(team: Team): Promise<Simulation> {
    const { observer, partnerCompanyId } = team;
    const { project } = await seedProject(observer, {
      project: { partnerCompanyIds: [partnerCompanyId] },
    });
    // Ids sort in the order of creation, so that an action's index selects the same record in a replay.
    const idPrefix = randomUUID().slice(0, 24);
    let serial = 0;
    const createSerial = (): number => (serial += 1);
    const createId = (): string => idPrefix + String(createSerial()).padStart(12, '0');
    const projectId = project.id;
    await observer.createRecord('drawing', buildFields('drawing', { projectId }), createId());
    for (const partNumber of [1, 2]) {
      await observer.createRecord(
        'part',
        buildFields('part', { projectId, partNumber }),
        createId(),
      );
    }

    const scenario = { projectId, partnerCompanyId, ledger: new EditLedger(), createSerial };
    const participants = team.sessions.map((session, deviceIndex) => {
      const device = new SimulatedDevice(team.apiUrl, session, createId);
      return { device, user: new SimulatedUser(device, deviceIndex, scenario) };
    });
    for (const { device } of participants) {
      await device.open();
      await device.sync();
    }
    return new Simulation(team, scenario, participants);
  }

  async run({ actions, finalChoices }: History): Promise<void> {
    for (const action of actions) await this.perform(action);
    await this.settle(finalChoices);
    const recordsByEntity = await this.readServerRecords();
    this.expectConvergence(recordsByEntity);
    await this.expectNoLoss(recordsByEntity);
  }

  async stop(): Promise<void> {
    await Promise.all(this.participants.map(({ device }) => device.runtime.close()));
  }

  private async perform(action: Action): Promise<void> {
    const { device, user } = this.participants[action.deviceIndex]!;
    switch (action.type) {
      case 'toggleOffline':
        device.isOffline = !device.isOffline;
        return;
      case 'restart':
        return device.restart();
      case 'sync': {
        let responseIndex = -1;
        device.onResponse = async () => {
          const index = (responseIndex += 1);
          if (index === 0 && action.actionInFlight) await user.perform(action.actionInFlight);
          return index === action.lostResponseIndex ? 'lose' : 'deliver';
        };
        expect(await device.sync()).not.toBe('failed');
        device.onResponse = async () => 'deliver';
        return;
      }
      default:
        return user.perform(action);
    }
  }

  /** Syncs and resolves conflicts until a whole round has had nothing to send. */
  private async settle(choices: History['finalChoices']): Promise<void> {
    let choiceIndex = 0;
    for (let round = 0; round < MAX_SETTLE_ROUND_COUNT; round += 1) {
      const isIdle = this.participants.every(({ device }) => device.status.pendingCount === 0);
      for (const { device, user } of this.participants) {
        device.isOffline = false;
        while (device.status.conflictCount > 0) {
          expect(device.listConflicts()).toHaveLength(device.status.conflictCount);
          user.resolveConflict(choices[choiceIndex++ % choices.length]!, 0);
        }
        device.runtime.fileTransfers.uploads.clearBackoff();
        expect(await device.sync()).toBe('synced');
      }
      if (isIdle) return;
    }
    throw new Error(`Changes were still pending after ${MAX_SETTLE_ROUND_COUNT} rounds`);
  }

  private async readServerRecords(): Promise<Map<EntityName, FieldValues[]>> {
    const { projectId } = this.scenario;
    const recordsByEntity = new Map<EntityName, FieldValues[]>();
    for (const entity of PROJECT_ENTITIES) {
      const records: FieldValues[] = (await this.team.observer.listRecords(entity)).map(
        (record) => ({ ...record }),
      );
      recordsByEntity.set(
        entity,
        records.filter((record) => (record.projectId ?? record.id) === projectId),
      );
    }
    return recordsByEntity;
  }

  private expectConvergence(recordsByEntity: Map<EntityName, FieldValues[]>): void {
    const partnerCompanyIds = recordsByEntity.get('project')?.[0]?.partnerCompanyIds as string[];
    this.participants.forEach(({ device }, deviceIndex) => {
      for (const [entity, records] of recordsByEntity) {
        const isReadable =
          deviceIndex !== PARTNER_INDEX || (partnerCompanyIds.length > 0 && entity !== 'govReport');
        const rows = listRows(
          device.database,
          entity,
          entity === 'project' ? 'id' : 'projectId',
          this.scenario.projectId,
        );
        expect({ deviceIndex, entity, records: sortById(rows) }).toEqual({
          deviceIndex,
          entity,
          records: isReadable ? sortById(records) : [],
        });
      }
      expect(listBaseRecords(device.database)).toEqual([]);
    });
  }

  private async expectNoLoss(recordsByEntity: Map<EntityName, FieldValues[]>): Promise<void> {
    const notSentPayloads = this.participants.flatMap(({ device }) => {
      const entries = listNotSentEntries(device.database);
      expect(entries.filter(({ reason }) => reason === 'invalid')).toEqual([]);
      const payloads = entries.map(({ payload }) => payload);
      const photoKeys = payloads
        .filter(({ takenAt }) => takenAt)
        .map(({ fileKey }) => String(fileKey));
      expect(photoKeys.filter((fileKey) => !device.hasFile(fileKey))).toEqual([]);
      return payloads;
    });
    expect(this.scenario.ledger.listLostEdits(recordsByEntity, notSentPayloads)).toEqual([]);

    for (const photo of recordsByEntity.get('photo') ?? []) {
      if (notSentPayloads.some(({ fileKey }) => fileKey === photo.fileKey)) continue;
      const bytes = await this.team.observer.downloadFile(String(photo.fileKey));
      expect(bytes.toString()).toBe(photo.fileKey);
    }
  }
}
