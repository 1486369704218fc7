import path from 'node:path';

export { FLOOR_PLANS_PATH } from '../dev/server/demo/drawings';

export function getFixturePath(fileName: string): string {
  return path.join(__dirname, 'fixtures', fileName);
}
