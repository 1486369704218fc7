import fc from 'fast-check';

import { startRealServer, type RealServer } from '../realServer';
import { historyArbitrary } from './actions';
import { createTeam, Simulation, type Team } from './Simulation';

const HISTORY_COUNT = Number(process.env.SIMULATION_HISTORY_COUNT ?? 15);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_HISTORY_MS = 20_000;
const SHRINK_TIMEOUT_MS = 300_000;
/** A new team costs three password hashes, and an old one makes each first pull longer. */
const HISTORIES_PER_TEAM = 20;

let server: RealServer;

beforeAll(async () => {
  server = await startRealServer({ workerCount: 1 });
}, 120_000);

afterAll(() => server.stop());

test(
  `three devices converge and lose no edit in ${HISTORY_COUNT} random histories`,
  async () => {
    let team: Team;
    let runCount = 0;
    const property = fc.asyncProperty(historyArbitrary, async (history) => {
      if (runCount++ % HISTORIES_PER_TEAM === 0) team = await createTeam(server);
      const simulation = await Simulation.start(team);
      await simulation.run(history).finally(() => simulation.stop());
    });

    await fc.assert(property, {
      numRuns: HISTORY_COUNT,
      seed: SEED,
      includeErrorInReport: true,
    });
  },
  HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS + SHRINK_TIMEOUT_MS,
);
