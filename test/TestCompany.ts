import { randomUUID } from 'node:crypto';

import type { Role } from '@/domain/entities';

import type { Credentials } from '../dev/server/ApiSession';
import type { Account, Provisioner } from '../dev/server/Provisioner';

export function generateCredentials(name: string): Credentials {
  return {
    email: `${name.toLowerCase()}-${randomUUID().slice(0, 8)}@sekimap.example`,
    password: randomUUID(),
  };
}

function createAccount(
  provisioner: Provisioner,
  companyId: string,
  role: Role,
  displayName: string,
): Promise<Account> {
  return provisioner.createAccount({ ...generateCredentials(role), companyId, role, displayName });
}

/** An owner company that starts with one admin and no records. */
export class TestCompany {
  private constructor(
    private readonly provisioner: Provisioner,
    readonly id: string,
    readonly admin: Account,
  ) {}

  static async create(provisioner: Provisioner, name = 'Test Company'): Promise<TestCompany> {
    const id = await provisioner.createCompany(name);
    return new TestCompany(
      provisioner,
      id,
      await createAccount(provisioner, id, 'admin', 'Test Admin'),
    );
  }

  addSurveyor(displayName = 'Test Surveyor'): Promise<Account> {
    return createAccount(this.provisioner, this.id, 'surveyor', displayName);
  }

  /** Adds a partner company with one user. The company's id is `user.companyId`. */
  async addPartner(
    companyName = 'Test Partner Company',
    displayName = 'Test Partner',
  ): Promise<Account> {
    const partnerCompanyId = await this.provisioner.createCompany(companyName, this.id);
    return createAccount(this.provisioner, partnerCompanyId, 'partner', displayName);
  }
}
