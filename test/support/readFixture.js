import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readFixture(fileName) {
  return readFileSync(join(__dirname, '../fixtures', fileName), 'utf8');
}
