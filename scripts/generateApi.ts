// Regenerates the files that derive from the server. With --check, fails if one is out of date.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import openapiTS, { astToString } from 'openapi-typescript';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const SCHEMA_PATH = path.join(ROOT_DIRECTORY, 'services/api/generated/schema.ts');
const GUIDANCE_SOURCE_PATH = path.join(SERVER_DIRECTORY, 'daypearl/guidance/table.json');
const GUIDANCE_COPY_PATH = path.join(ROOT_DIRECTORY, 'lib/guidance/generated/guidanceTable.json');
const OUTPUT_PATHS = [OPENAPI_PATH, SCHEMA_PATH, GUIDANCE_COPY_PATH];
const SCHEMA_HEADER = '// Generated from server/openapi.json by `npm run generate:api`.\n\n';

function readOutput(filePath: string): string {
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : '';
}

function writeOutput(filePath: string, content: string): void {
  // An unchanged file keeps its modification time, so that Metro does not reload.
  if (readOutput(filePath) === content) return;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

async function generateOutputs(): Promise<void> {
  execFileSync(PYTHON_PATH, ['-m', 'daypearl.export_openapi'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  // A request property that has a default is optional.
  const nodes = await openapiTS(readOutput(OPENAPI_PATH), { defaultNonNullable: false });
  writeOutput(SCHEMA_PATH, SCHEMA_HEADER + astToString(nodes));
  writeOutput(GUIDANCE_COPY_PATH, readFileSync(GUIDANCE_SOURCE_PATH, 'utf8'));
}

async function checkOutputs(): Promise<void> {
  const originals = OUTPUT_PATHS.map((filePath) => ({ filePath, content: readOutput(filePath) }));
  await generateOutputs();
  for (const { filePath, content } of originals) {
    if (readOutput(filePath) === content) continue;
    writeOutput(filePath, content);
    const relativePath = path.relative(ROOT_DIRECTORY, filePath);
    console.error(`${relativePath} is out of date. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}

if (!existsSync(PYTHON_PATH)) {
  console.error("server/.venv is missing. Install the server's packages as the README describes.");
  process.exit(1);
}
void (process.argv.includes('--check') ? checkOutputs() : generateOutputs());
