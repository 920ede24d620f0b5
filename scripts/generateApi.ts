/** Writes the OpenAPI file and the app's API types. With --check, fails if either is out of date. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

async function generateFiles(): Promise<Record<string, string>> {
  const flaskArguments = ['-C', 'server', 'run', 'flask', '--app', 'dev.app', 'openapi'];
  const document = execFileSync('poetry', flaskArguments, { encoding: 'utf8' });
  const types = await generateTypes(document, {
    enumValues: true,
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
  });
  return {
    'server/openapi.json': `${JSON.stringify(JSON.parse(document), null, 2)}\n`,
    'src/api/generated.ts': COMMENT_HEADER + astToString(types),
  };
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  for (const [path, content] of Object.entries(await generateFiles())) {
    if (!values.check) {
      writeFileSync(path, content);
    } else if (readFileSync(path, 'utf8') !== content) {
      console.error(`${path} is out of date. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

void main();
