import { randomUUID } from 'node:crypto';

import { create } from 'axios';

import type { FileStore } from '@/platform/files';
import type { Services } from '@/platform/services';

import { ApiSession } from '../server/ApiSession';
import type { Account, NewAccount, Provisioner } from '../server/Provisioner';
import { readFile, storeFile, type Upload } from './files';
import { FakeInvitations } from './invitations';
import { FakePull } from './pull';
import { FakePush } from './push';
import { FakeSessions } from './sessions';
import { FakeError, FakeState, type Schemas } from './state';
import {
  createFileTransport,
  createHttpAdapter,
  type FakeRequest,
  type FakeResponse,
  type RequestHandler,
} from './transports';

/** Wraps a device's requests, to lose, delay or answer them. `respond` runs the fake's route. */
export type Interceptor = (
  request: FakeRequest,
  respond: () => FakeResponse,
) => FakeResponse | Promise<FakeResponse>;

/** An in-memory stand-in for the server. The suite in test/contract runs against both. */
export class FakeApi implements Provisioner {
  readonly state = new FakeState();
  readonly sessions = new FakeSessions(this.state);
  private readonly invitations = new FakeInvitations(this.state);
  private readonly pushHandler = new FakePush(this.state);
  private readonly pullHandler = new FakePull(this.state);
  readonly httpAdapter = createHttpAdapter(async (request) => this.handleRequest(request));

  /** Returns the services that connect one device. When `intercept` throws, no response arrives. */
  connectDevice(
    files: FileStore,
    intercept: Interceptor = (_request, respond) => respond(),
  ): Pick<Services, 'httpAdapter' | 'fileTransport'> {
    const handleRequest: RequestHandler = async (request) =>
      intercept(request, () => this.handleRequest(request));
    return {
      httpAdapter: createHttpAdapter(handleRequest),
      fileTransport: createFileTransport(handleRequest, files),
    };
  }

  async createCompany(name: string, parentCompanyId?: string): Promise<string> {
    const id = randomUUID();
    const type = parentCompanyId ? 'partner' : 'owner';
    this.state.companies.set(id, { id, name, type, parentCompanyId: parentCompanyId ?? null });
    return id;
  }

  async createAccount({
    email,
    password,
    qualificationNo,
    ...fields
  }: NewAccount): Promise<Account> {
    const user = {
      ...fields,
      id: randomUUID(),
      email: email.toLowerCase(),
      qualificationNo: qualificationNo ?? null,
      isActive: true,
    };
    this.state.users.set(user.id, user);
    this.sessions.passwords.set(user.id, password);
    const api = await ApiSession.signIn(create({ adapter: this.httpAdapter }), { email, password });
    return { email, password, user, api };
  }

  /** Invalidates every cursor, as the operator does after restoring a backup. */
  advanceEpoch(): void {
    this.pullHandler.advanceEpoch();
  }

  private handleRequest(request: FakeRequest): FakeResponse {
    try {
      const body = this.runRoute(request);
      return { status: body === undefined ? 204 : 200, body };
    } catch (error) {
      if (!(error instanceof FakeError)) throw error;
      return { status: error.status, body: { error: error.toJson() } };
    }
  }

  private runRoute({ method, path, query, bearer, body }: FakeRequest): unknown {
    const route = `${method} ${path}`;
    if (route === 'POST /auth/login') return this.sessions.logIn(body as Schemas['LoginRequest']);
    if (route === 'POST /auth/refresh') return this.sessions.refresh(bearer);
    if (route === 'POST /auth/logout') return this.sessions.logOut(bearer);

    const user = this.sessions.authenticate(bearer);
    if (route === 'GET /sync/pull') return this.pullHandler.pull(user, query.since);
    if (route === 'POST /sync/push') {
      const { changes, cursor } = body as Schemas['PushRequest'];
      this.pullHandler.resolveCursor(cursor);
      return { results: this.pushHandler.push(user, changes) };
    }
    if (route === 'GET /invites') return this.invitations.list(user);
    if (route === 'POST /invites')
      return this.invitations.create(user, body as Schemas['NewInvitation']);
    if (route === 'POST /files') return storeFile(this.state, user, body as Upload);
    if (route.startsWith('GET /files/'))
      return readFile(this.state, user, path.slice('/files/'.length));
    throw new FakeError(404, 'not_found');
  }
}
