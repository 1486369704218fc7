import { randomUUID } from 'node:crypto';

import type { AxiosResponse } from 'axios';

import type { Account } from '../../dev/server/Provisioner';
import { TestCompany } from '../TestCompany';
import { type GetProvisioner, sendRequest } from './requests';

export function describeAuthContract(getProvisioner: GetProvisioner): void {
  describe('sessions', () => {
    let admin: Account;

    beforeEach(async () => {
      ({ admin } = await TestCompany.create(getProvisioner()));
    });

    function logIn(email = admin.email, password = admin.password): Promise<AxiosResponse> {
      return sendRequest(admin, { method: 'POST', url: '/auth/login', data: { email, password } });
    }

    function sendWithToken(method: string, url: string, token: string): Promise<AxiosResponse> {
      return sendRequest(admin, { method, url, headers: { Authorization: `Bearer ${token}` } });
    }

    it('signs in with the address in any letter case', async () => {
      const { data } = await logIn(admin.email.toUpperCase());

      expect(data.user).toEqual({
        id: admin.user.id,
        companyId: admin.user.companyId,
        role: 'admin',
        displayName: 'Test Admin',
        qualificationNo: null,
        email: admin.email,
        isActive: true,
      });
    });

    it('refuses a wrong password', async () => {
      expect(await logIn(admin.email, randomUUID())).toMatchObject({
        status: 401,
        data: { error: { code: 'invalid_credentials' } },
      });
    });

    it('accepts a refresh token again after a lost response', async () => {
      const { refreshToken } = (await logIn()).data;
      await sendWithToken('POST', '/auth/refresh', refreshToken);

      const { data } = await sendWithToken('POST', '/auth/refresh', refreshToken);

      expect((await sendWithToken('GET', '/sync/pull', data.accessToken)).status).toBe(200);
    });

    it('refuses the access token after sign-out', async () => {
      const { accessToken, refreshToken } = (await logIn()).data;

      await sendWithToken('POST', '/auth/logout', refreshToken);

      expect(await sendWithToken('GET', '/sync/pull', accessToken)).toMatchObject({
        status: 401,
        data: { error: { code: 'unauthenticated' } },
      });
    });
  });
}
