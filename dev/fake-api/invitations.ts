import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import type { User } from '@/domain/entities';

import { FakeError, type FakeState, type Schemas } from './state';

const LIFETIME_DAYS = 7;

/** Stores invitations and sends no e-mail, so they stay queued. */
export class FakeInvitations {
  private readonly invitations: Schemas['InvitationRecord'][] = [];

  constructor(private readonly state: FakeState) {}

  list(user: User): Schemas['InvitationList'] {
    if (user.role !== 'admin') throw new FakeError(403, 'forbidden');
    return {
      invitations: this.invitations.filter(({ companyId }) => this.isManagedBy(user, companyId)),
    };
  }

  create(user: User, body: Schemas['NewInvitation']): Schemas['InvitationRecord'] {
    const { invitations } = this.list(user);
    const { role, companyId } = body;
    const email = body.email.toLowerCase();
    if (!this.isManagedBy(user, companyId)) throw new FakeError(404, 'not_found');
    if (invitations.some((invitation) => invitation.email === email)) {
      throw new FakeError(409, 'already_invited', { fields: { email: 'has an open invitation' } });
    }
    if ([...this.state.users.values()].some((other) => other.isActive && other.email === email)) {
      throw new FakeError(409, 'email_taken', { fields: { email: 'belongs to a user' } });
    }
    const expiresAt = addDays(new Date(), LIFETIME_DAYS).toISOString();
    const invitation = {
      id: randomUUID(),
      email,
      role,
      companyId,
      status: 'queued' as const,
      expiresAt,
    };
    this.invitations.push(invitation);
    return invitation;
  }

  private isManagedBy(admin: User, companyId: string): boolean {
    return this.state.getOwnerCompanyId(companyId) === admin.companyId;
  }
}
