import type { ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { homedir, networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import demoAccounts from './demo-accounts.json';
import { PREVIEW_DIRECTORY, startExpo } from './expo';
import {
  type Environment,
  LOOPBACK_HOST,
  reservePort,
  ROOT_DIRECTORY,
  stopProcess,
  waitUntilListening,
} from './processes';
import type { Credentials } from './server/ApiSession';
import { seedDemoData } from './server/demo/seedDemoData';
import { HttpProvisioner } from './server/Provisioner';
import {
  DEFAULT_DATABASE_URL,
  runDatabaseCommand,
  startServerProcess,
} from './server/serverProcess';

// Outside the repository, because every clone uses the same database and needs its files.
const DATA_DIRECTORY = path.join(
  process.env.XDG_DATA_HOME ?? path.join(homedir(), '.local', 'share'),
  'sekimap-dev',
);

const { values: options } = parseArgs({
  options: {
    lan: { type: 'boolean', default: false },
    reset: { type: 'boolean', default: false },
    'api-port': { type: 'string', default: '8000' },
    'metro-port': { type: 'string', default: '8081' },
    'preview-port': { type: 'string', default: '8082' },
  },
});

const children: ChildProcess[] = [];

async function stopAndExit(exitCode: number): Promise<never> {
  await Promise.all(children.map((child) => stopProcess(child.removeAllListeners('exit'))));
  process.exit(exitCode);
}

function superviseProcess(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.on('exit', (exitCode) => void stopAndExit(exitCode ?? 0));
}

function findLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const host = addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!host) throw new Error('--lan requires a network interface with an IPv4 address');
  return host;
}

function reserveOptionPort(name: 'api-port' | 'metro-port' | 'preview-port'): Promise<number> {
  return reservePort(Number(options[name])).catch(() => {
    throw new Error(`Port ${options[name]} is not available. Run: npm run dev -- --${name} <port>`);
  });
}

function getDemoCredentials(key: string): Credentials {
  const account = demoAccounts.find(({ accountKey }) => accountKey === key);
  if (!account) throw new Error(`demo-accounts.json has no account with the key ${key}`);
  return { email: account.email, password: account.password };
}

/** The secret is stored so that sessions survive a restart. */
async function loadJwtSecret(): Promise<string> {
  const secretPath = path.join(DATA_DIRECTORY, 'jwt-secret');
  await mkdir(DATA_DIRECTORY, { recursive: true });
  if (!existsSync(secretPath)) await writeFile(secretPath, randomUUID(), { mode: 0o600 });
  return readFile(secretPath, 'utf8');
}

async function startApi(port: number, publicUrl: string): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  if (options.reset) {
    if (process.env.DATABASE_URL)
      throw new Error('--reset drops only the default database. Unset DATABASE_URL.');
    await runDatabaseCommand('drop', databaseUrl);
    await rm(DATA_DIRECTORY, { recursive: true, force: true });
  }
  await runDatabaseCommand('create', databaseUrl);
  const provisioningToken = randomUUID();
  const environment = {
    JWT_SECRET_KEY: await loadJwtSecret(),
    STORAGE_DIRECTORY: path.join(DATA_DIRECTORY, 'files'),
    PUBLIC_URL: publicUrl,
    ...process.env,
    DATABASE_URL: databaseUrl,
    PROVISIONING_TOKEN: provisioningToken,
  };
  let isSeeding = false;
  superviseProcess(
    await startServerProcess({
      port,
      host: options.lan ? '0.0.0.0' : LOOPBACK_HOST,
      environment,
      onOutputLine: (line) => isSeeding || console.log(`[api] ${line}`),
    }),
  );
  const provisioner = new HttpProvisioner(`http://${LOOPBACK_HOST}:${port}`, provisioningToken);
  isSeeding = true;
  if ((await provisioner.countUsers()) === 0) {
    console.log('Creating the demo data…');
    await seedDemoData(provisioner, getDemoCredentials);
  }
  isSeeding = false;
}

async function startMetro(
  name: string,
  directory: string,
  port: number,
  args: string[],
  environment: Environment,
): Promise<void> {
  const child = startExpo(['start', `--port=${port}`, ...args], {
    directory,
    environment,
    onOutputLine: (line) => console.log(`[${name}] ${line}`),
  });
  await waitUntilListening(`http://localhost:${port}/status`, superviseProcess(child));
}

async function startServices(): Promise<void> {
  const apiPort = await reserveOptionPort('api-port');
  const metroPort = await reserveOptionPort('metro-port');
  const previewPort = await reserveOptionPort('preview-port');
  const host = options.lan ? findLanHost() : LOOPBACK_HOST;
  const apiUrl = `http://${host}:${apiPort}`;

  await startApi(apiPort, apiUrl);
  await Promise.all([
    startMetro(
      'phone',
      ROOT_DIRECTORY,
      metroPort,
      ['--dev-client', options.lan ? '--lan' : '--localhost'],
      { SEKIMAP_API_URL: apiUrl },
    ),
    startMetro('preview', PREVIEW_DIRECTORY, previewPort, ['--localhost'], {
      EXPO_PUBLIC_API_URL: apiUrl,
    }),
  ]);

  console.log(`
Sekimap is running. Ctrl-C stops it.

  Browser preview    http://localhost:${previewPort}
  Metro for a phone  http://${options.lan ? host : 'localhost'}:${metroPort}${options.lan ? '' : '  (for a phone on the LAN: npm run dev -- --lan)'}
  API                ${apiUrl}
  Demo logins        dev/demo-accounts.json
`);
}

process.on('SIGINT', () => void stopAndExit(0));
process.on('SIGTERM', () => void stopAndExit(0));

startServices().catch((error: Error) => {
  console.error(error.message);
  return stopAndExit(1);
});
