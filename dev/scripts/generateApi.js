// Writes backend/openapi.yaml and the app's API types. With --check, fails when either is stale instead.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { default: generateTypes, astToString, COMMENT_HEADER } = require('openapi-typescript');

const { ROOT_DIRECTORY, exitWithError, runBackendCommand } = require('./backendProcess');

async function generateSchema() {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tsela-openapi-'));
  process.once('exit', () => fs.rmSync(temporaryDirectory, { recursive: true }));
  const schemaPath = path.join(temporaryDirectory, 'openapi.yaml');
  await runBackendCommand(['python', 'manage.py', 'spectacular', '--validate', '--fail-on-warn', '--file', schemaPath]);
  return fs.readFileSync(schemaPath, 'utf8');
}

async function main() {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  const schema = await generateSchema();
  const expectedContents = {
    'backend/openapi.yaml': schema,
    'frontend/services/api/schema.d.ts': COMMENT_HEADER + astToString(await generateTypes(schema)),
  };

  for (const [relativePath, expectedContent] of Object.entries(expectedContents)) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!options.check) {
      fs.writeFileSync(filePath, expectedContent);
    } else if (!fs.existsSync(filePath) || fs.readFileSync(filePath, 'utf8') !== expectedContent) {
      exitWithError(`${relativePath} is stale. Run: npm run generate:api`);
    }
  }
}

main();
