import { addDays } from 'date-fns/addDays';

import { toCalendarDate } from '@/domain/calendarDate';
import type { Drawing, Part, Project } from '@/domain/entities';

import type { ApiSession, Credentials } from '../ApiSession';
import type { Account, Provisioner } from '../Provisioner';
import { seedOfficeSurvey } from './officeSurvey';
import { seedRooms } from './parts';
import { type DemoProject, OFFICE_PROJECT, OTHER_PROJECTS } from './projects';

export type DemoAccountKey = 'admin' | 'surveyor' | 'partner' | 'emptyCompanyAdmin';

export interface DemoData extends Record<DemoAccountKey, Account> {
  /** Minato Office Building, with its parts and drawings. */
  project: Project;
  parts: Part[];
  drawings: Drawing[];
}

const SAMPLING_LOG =
  'Sample ID,Room,Material\r\nS-003,1F Boiler room,Finish coat\r\nS-004,1F Kitchen,Vinyl floor tile\r\n';

async function seedProject(
  api: ApiSession,
  { clientName, header, surveyDays, rooms }: DemoProject,
  partnerCompanyIds: string[],
): Promise<Project> {
  const surveyStart = addDays(new Date(), surveyDays[0]);
  const client = await api.createRecord('client', {
    name: clientName,
    contactName: 'Facilities department',
    phone: '03-0000-0000',
    address: header.siteAddress,
  });
  const project = await api.createRecord('project', {
    ...header,
    clientId: client.id,
    surveyFrom: toCalendarDate(surveyStart),
    surveyTo: toCalendarDate(addDays(new Date(), surveyDays[1])),
    partnerCompanyIds,
  });
  await seedRooms(api, project.id, rooms, surveyStart);
  return project;
}

async function seedExchangedFile(api: ApiSession, projectId: string): Promise<void> {
  const file = { name: 'Sampling log.csv', mime: 'text/csv', bytes: Buffer.from(SAMPLING_LOG) };
  const fileKey = await api.uploadFile(projectId, file);
  await api.createRecord('reportFile', {
    projectId,
    kind: 'exchange',
    fileKey,
    fileName: file.name,
  });
}

/** Creates the demo accounts, and their projects through the same API that the app calls. */
export async function seedDemoData(
  provisioner: Provisioner,
  getCredentials: (accountKey: DemoAccountKey) => Credentials,
): Promise<DemoData> {
  const companyId = await provisioner.createCompany('Demo Survey Company');
  const partnerCompanyId = await provisioner.createCompany('Demo Partner Company', companyId);
  const emptyCompanyId = await provisioner.createCompany('Demo Empty Company');
  const [admin, surveyor, partner, emptyCompanyAdmin] = await Promise.all([
    provisioner.createAccount({
      ...getCredentials('admin'),
      companyId,
      role: 'admin',
      displayName: 'Demo Admin',
      qualificationNo: 'DEMO-0001',
    }),
    provisioner.createAccount({
      ...getCredentials('surveyor'),
      companyId,
      role: 'surveyor',
      displayName: 'Demo Surveyor',
      qualificationNo: 'DEMO-0002',
    }),
    provisioner.createAccount({
      ...getCredentials('partner'),
      companyId: partnerCompanyId,
      role: 'partner',
      displayName: 'Demo Partner',
    }),
    provisioner.createAccount({
      ...getCredentials('emptyCompanyAdmin'),
      companyId: emptyCompanyId,
      role: 'admin',
      displayName: 'Demo New Admin',
    }),
  ]);

  for (const demoProject of OTHER_PROJECTS) await seedProject(surveyor.api, demoProject, []);
  const project = await seedProject(surveyor.api, OFFICE_PROJECT, [partnerCompanyId]);
  const surveyStart = addDays(new Date(), OFFICE_PROJECT.surveyDays[0]);
  const survey = await seedOfficeSurvey(surveyor.api, project, surveyStart);
  await seedExchangedFile(partner.api, project.id);
  return { admin, surveyor, partner, emptyCompanyAdmin, project, ...survey };
}
