import axios, { type AxiosInstance } from 'axios';

import type { Role, User } from '@/domain/entities';

import { ApiSession, type Credentials } from './ApiSession';

export interface Account extends Credentials {
  user: User;
  api: ApiSession;
}

export interface NewAccount extends Credentials {
  companyId: string;
  role: Role;
  displayName: string;
  qualificationNo?: string;
}

/** Creates companies and accounts without invitations. */
export interface Provisioner {
  /** Returns the company's id. A `parentCompanyId` makes it a partner company. */
  createCompany(name: string, parentCompanyId?: string): Promise<string>;
  createAccount(account: NewAccount): Promise<Account>;
}

/** Calls the routes of provisioning.py, which only the dev entry registers. */
export class HttpProvisioner implements Provisioner {
  private readonly http: AxiosInstance;
  private readonly headers: Record<string, string>;

  constructor(apiUrl: string, provisioningToken: string) {
    this.http = axios.create({ baseURL: apiUrl, proxy: false });
    this.headers = { 'X-Provisioning-Token': provisioningToken };
  }

  async countUsers(): Promise<number> {
    const { data } = await this.http.get<{ count: number }>('/provisioning/users/count', {
      headers: this.headers,
    });
    return data.count;
  }

  async createCompany(name: string, parentCompanyId?: string): Promise<string> {
    const { data } = await this.http.post<{ id: string }>(
      '/provisioning/companies',
      { name, parentCompanyId },
      { headers: this.headers },
    );
    return data.id;
  }

  async createAccount(account: NewAccount): Promise<Account> {
    await this.http.post('/provisioning/users', account, { headers: this.headers });
    const api = await ApiSession.signIn(this.http, account);
    return { email: account.email, password: account.password, user: api.user, api };
  }
}
