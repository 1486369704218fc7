import { createHash } from 'node:crypto';

import type { User } from '@/domain/entities';
import { MAX_FILE_BYTES } from '@/domain/limits';

import { FakeError, type FakeState } from './state';

export interface Upload {
  fileKey: string;
  projectId: string;
  sha256: string;
  file: Uint8Array;
}

export function storeFile(state: FakeState, user: User, upload: Upload): { fileKey: string } {
  const { fileKey, projectId, sha256, file } = upload;
  const existing = state.files.get(fileKey);
  if (!state.canWriteToProject(user, projectId)) throw new FakeError(403, 'forbidden');
  if (file.length > MAX_FILE_BYTES) throw new FakeError(413, 'file_too_large');
  if (createHash('sha256').update(file).digest('hex') !== sha256) {
    throw new FakeError(422, 'checksum_mismatch');
  }
  if (existing && existing.projectId !== projectId) throw new FakeError(403, 'forbidden');
  if (existing && existing.sha256 !== sha256) throw new FakeError(409, 'file_conflict');
  state.files.set(fileKey, { projectId, sha256, bytes: file });
  return { fileKey };
}

export function readFile(state: FakeState, user: User, fileKey: string): Uint8Array {
  const file = state.files.get(fileKey);
  const isRestricted = state
    .listRecords('reportFile')
    .some((stored) => stored.record.fileKey === fileKey && !state.readRecord(user, stored));
  if (!file || isRestricted || !state.canReadProject(user, file.projectId)) {
    throw new FakeError(404, 'not_found');
  }
  return file.bytes;
}
