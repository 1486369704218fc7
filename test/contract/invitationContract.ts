import type { AxiosResponse } from 'axios';

import type { Account } from '../../dev/server/Provisioner';
import { generateCredentials, TestCompany } from '../TestCompany';
import { type GetProvisioner, sendRequest } from './requests';

export function describeInvitationContract(getProvisioner: GetProvisioner): void {
  describe('invitations', () => {
    let company: TestCompany;
    let email: string;

    beforeEach(async () => {
      company = await TestCompany.create(getProvisioner());
      ({ email } = generateCredentials('invitee'));
    });

    function sendInvitation(account: Account, address = email): Promise<AxiosResponse> {
      const data = { email: address, role: 'surveyor', companyId: company.id };
      return sendRequest(account, { method: 'POST', url: '/invites', data });
    }

    it('returns the invitation without its code', async () => {
      expect((await sendInvitation(company.admin)).data).toEqual({
        id: expect.any(String),
        email,
        role: 'surveyor',
        companyId: company.id,
        status: 'queued',
        expiresAt: expect.any(String),
      });
    });

    it('lists an open invitation', async () => {
      await sendInvitation(company.admin);

      const { data } = await sendRequest(company.admin, { url: '/invites' });

      expect(data.invitations).toMatchObject([{ email }]);
    });

    it('refuses a second invitation in another letter case', async () => {
      await sendInvitation(company.admin);

      const { data } = await sendInvitation(company.admin, email.toUpperCase());

      expect(data.error.code).toBe('already_invited');
    });

    it('refuses the address of a user', async () => {
      const { data } = await sendInvitation(company.admin, company.admin.email);

      expect(data.error.code).toBe('email_taken');
    });

    it('refuses a surveyor', async () => {
      expect((await sendInvitation(await company.addSurveyor())).status).toBe(403);
    });
  });
}
