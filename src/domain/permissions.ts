/** Mirrors the server's access rules, so that the app offers only what the server accepts. */
import type { Project, RecordMetadata, User } from './entities';

export function isAdmin(user: User): boolean {
  return user.role === 'admin';
}

/** Members manage clients and project headers, create reports and see the government form. */
export function isCompanyMember(user: User): boolean {
  return user.role !== 'partner';
}

export function isProjectReadOnly(project: Project): boolean {
  return project.status === 'archived';
}

export function canDeletePartOrDrawing(user: User, record: RecordMetadata): boolean {
  return isCompanyMember(user) || record.createdBy === user.id;
}
