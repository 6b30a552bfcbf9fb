import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FakeFile } from '../fakes/createFakeFilePicker';

export function readImportFixture(name: string): FakeFile & { content: string } {
  const filePath = path.join(__dirname, '../../lib/import/fixtures', name);
  return { name, content: readFileSync(filePath, 'utf8') };
}
