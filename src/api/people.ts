/** Requests that manage accounts. Unlike survey records, they need a connection. */
import type { AxiosInstance } from 'axios';

import type { Company, User } from '@/domain/entities';

import type { Session } from './auth';
import type { components } from './schema';

type Schemas = components['schemas'];

export type Invitation = Schemas['InvitationRecord'];
export type InvitationPreview = Schemas['InvitationPreview'];
export type MemberRole = Schemas['RoleChange']['role'];

export async function fetchInvitations(http: AxiosInstance): Promise<Invitation[]> {
  return (await http.get<Schemas['InvitationList']>('/invites')).data.invitations;
}

export async function createInvitation(
  http: AxiosInstance,
  body: Schemas['NewInvitation'],
): Promise<void> {
  await http.post('/invites', body);
}

export async function resendInvitation(http: AxiosInstance, invitationId: string): Promise<void> {
  await http.post(`/invites/${invitationId}/resend`);
}

export async function revokeInvitation(http: AxiosInstance, invitationId: string): Promise<void> {
  await http.delete(`/invites/${invitationId}`);
}

export async function previewInvitation(
  http: AxiosInstance,
  code: string,
): Promise<InvitationPreview> {
  return (await http.post<InvitationPreview>('/auth/invitation/preview', { code })).data;
}

export async function acceptInvitation(
  http: AxiosInstance,
  body: Schemas['InvitationAcceptance'],
): Promise<Session> {
  return (await http.post<Session>('/auth/invitation/accept', body)).data;
}

export async function requestPasswordReset(
  http: AxiosInstance,
  body: Schemas['PasswordResetRequest'],
): Promise<void> {
  await http.post('/auth/password-reset', body);
}

export async function confirmPasswordReset(
  http: AxiosInstance,
  body: Schemas['PasswordResetConfirmation'],
): Promise<Session> {
  return (await http.post<Session>('/auth/password-reset/confirm', body)).data;
}

export async function updateProfile(http: AxiosInstance, body: Schemas['Profile']): Promise<User> {
  return (await http.put<User>('/account/profile', body)).data;
}

/** Ends all of the user's sessions, and returns the one that replaces the current one. */
export async function changePassword(
  http: AxiosInstance,
  body: Schemas['PasswordChange'],
): Promise<Session> {
  return (await http.put<Session>('/account/password', body)).data;
}

export async function changeRole(
  http: AxiosInstance,
  userId: string,
  role: MemberRole,
): Promise<User> {
  return (await http.put<User>(`/users/${userId}/role`, { role })).data;
}

export async function removeUser(http: AxiosInstance, userId: string): Promise<User> {
  return (await http.delete<User>(`/users/${userId}`)).data;
}

export async function createPartnerCompany(http: AxiosInstance, name: string): Promise<Company> {
  return (await http.post<Company>('/partners', { name })).data;
}

export async function renamePartnerCompany(
  http: AxiosInstance,
  companyId: string,
  name: string,
): Promise<Company> {
  return (await http.put<Company>(`/partners/${companyId}`, { name })).data;
}
