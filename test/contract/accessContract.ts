import type { Client, Part, Project } from '@/domain/entities';

import type { Account } from '../../dev/server/Provisioner';
import { buildFields } from '../factories';
import { seedProject } from '../seedProject';
import { TestCompany } from '../TestCompany';
import { buildChange, buildCreate, type GetProvisioner, pullPage, pushChanges } from './requests';

export function describeAccessContract(getProvisioner: GetProvisioner): void {
  describe('access', () => {
    let company: TestCompany;
    let admin: Account;
    let partner: Account;
    let client: Client;
    let project: Project;
    let part: Part;

    beforeEach(async () => {
      company = await TestCompany.create(getProvisioner());
      admin = company.admin;
      partner = await company.addPartner();
      ({ client, project } = await seedProject(admin.api, {
        project: { partnerCompanyIds: [partner.user.companyId] },
      }));
      part = await admin.api.createRecord('part', buildFields('part', { projectId: project.id }));
    });

    it('sends a partner only its assigned projects', async () => {
      await seedProject(admin.api, { parts: [{}] });

      expect((await pullPage(partner)).records).toMatchObject({
        client: [client],
        project: [project],
        part: [part],
      });
    });

    it('sends a partner no contact details', async () => {
      await admin.api.updateRecord('client', client.id, { phone: '03-0000-0000' });

      expect((await pullPage(partner)).records).toMatchObject({
        client: [{ name: client.name, phone: null }],
        user: [{ email: null }, { email: null }],
      });
    });

    it('sends a partner no id of another partner', async () => {
      const otherCompanyId = (await company.addPartner()).user.companyId;
      await admin.api.updateRecord('project', project.id, {
        partnerCompanyIds: [partner.user.companyId, otherCompanyId],
      });

      expect(JSON.stringify(await pullPage(partner))).not.toContain(otherCompanyId);
    });

    it('sends a partner no government data', async () => {
      await admin.api.createRecord(
        'govReport',
        buildFields('govReport', { projectId: project.id }),
        project.id,
      );
      await admin.api.createRecord(
        'reportFile',
        buildFields('reportFile', { projectId: project.id, kind: 'govCsv' }),
      );

      expect((await pullPage(partner)).records).toMatchObject({ govReport: [], reportFile: [] });
    });

    it('sends a newly assigned partner the whole project', async () => {
      const newPartner = await company.addPartner();
      const { cursor } = await pullPage(newPartner);

      await admin.api.updateRecord('project', project.id, {
        partnerCompanyIds: [newPartner.user.companyId],
      });

      expect((await pullPage(newPartner, cursor)).records).toMatchObject({
        client: [client],
        project: [{ id: project.id }],
        part: [part],
        user: [{ id: admin.user.id }],
      });
    });

    it('purges the project of an unassigned partner', async () => {
      const { cursor } = await pullPage(partner);

      await admin.api.updateRecord('project', project.id, { partnerCompanyIds: [] });

      expect((await pullPage(partner, cursor)).purgedProjectIds).toEqual([project.id]);
    });

    it('refuses the work of an unassigned partner without revealing the record', async () => {
      await admin.api.updateRecord('project', project.id, { partnerCompanyIds: [] });
      const change = buildChange('update', 'part', part, { room: 'Hall' });

      expect(await pushChanges(partner, change)).toEqual([
        {
          id: change.id,
          status: 'forbidden',
          error: expect.objectContaining({ code: 'forbidden' }),
        },
      ]);
    });

    it('limits what a partner writes', async () => {
      const results = await pushChanges(
        partner,
        buildChange('update', 'part', part, { room: 'Hall' }),
        buildCreate('reportFile', { projectId: project.id, kind: 'exchange' }),
        buildChange('delete', 'part', { ...part, version: 2 }),
        buildChange('update', 'project', project, { name: 'Renamed' }),
        buildCreate('client', {}),
      );

      expect(results.map(({ status }) => status)).toEqual([
        'applied',
        'applied',
        'forbidden',
        'forbidden',
        'forbidden',
      ]);
    });

    it('refuses a surveyor the delete of a project', async () => {
      const [result] = await pushChanges(
        await company.addSurveyor(),
        buildChange('delete', 'project', project),
      );

      expect(result).toMatchObject({ status: 'forbidden', record: project });
    });

    it("refuses a reference to another company's client", async () => {
      const otherCompany = await TestCompany.create(getProvisioner());

      const [result] = await pushChanges(
        otherCompany.admin,
        buildCreate('project', { clientId: client.id }),
      );

      expect(result).toMatchObject({ status: 'invalid', error: { code: 'invalid_reference' } });
    });
  });
}
