import { createHash, randomUUID } from 'node:crypto';

import type { AxiosResponse } from 'axios';

import type { Account } from '../../dev/server/Provisioner';
import { buildFields } from '../factories';
import { seedProject } from '../seedProject';
import { TestCompany } from '../TestCompany';
import { type GetProvisioner, sendRequest } from './requests';

function computeSha256(content: string): string {
  return createHash('sha256').update(content).digest('hex');
}

export function describeFileContract(getProvisioner: GetProvisioner): void {
  describe('files', () => {
    let admin: Account;
    let partner: Account;
    let projectId: string;
    let fileKey: string;

    beforeEach(async () => {
      const company = await TestCompany.create(getProvisioner());
      admin = company.admin;
      partner = await company.addPartner();
      const { project } = await seedProject(admin.api, {
        project: { partnerCompanyIds: [partner.user.companyId] },
      });
      projectId = project.id;
      fileKey = randomUUID();
    });

    function uploadFile(content: string, sha256 = computeSha256(content)): Promise<AxiosResponse> {
      const data = new FormData();
      data.append('fileKey', fileKey);
      data.append('projectId', projectId);
      data.append('sha256', sha256);
      data.append('file', new File([content], '平面図.pdf'));
      return sendRequest(admin, { method: 'POST', url: '/files', data });
    }

    it('serves an uploaded file to an assigned partner', async () => {
      await uploadFile('content');

      expect((await partner.api.downloadFile(fileKey)).toString()).toBe('content');
    });

    it('accepts a repeated upload', async () => {
      await uploadFile('content');

      expect(await uploadFile('content')).toMatchObject({ status: 200, data: { fileKey } });
    });

    it('refuses other bytes for a stored key', async () => {
      await uploadFile('content');

      expect(await uploadFile('other content')).toMatchObject({
        status: 409,
        data: { error: { code: 'file_conflict' } },
      });
    });

    it('refuses bytes that do not match sha256', async () => {
      expect(await uploadFile('cont', computeSha256('content'))).toMatchObject({
        status: 422,
        data: { error: { code: 'checksum_mismatch' } },
      });
    });

    it('answers 404 while the file of a record is not uploaded', async () => {
      await admin.api.createRecord('reportFile', buildFields('reportFile', { projectId, fileKey }));

      expect((await sendRequest(admin, { url: `/files/${fileKey}` })).status).toBe(404);
    });

    it('does not serve a government CSV to a partner', async () => {
      await uploadFile('content');
      await admin.api.createRecord(
        'reportFile',
        buildFields('reportFile', { projectId, fileKey, kind: 'govCsv' }),
      );

      expect((await sendRequest(partner, { url: `/files/${fileKey}` })).status).toBe(404);
    });
  });
}
