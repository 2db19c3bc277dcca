/** Refreshes server/openapi.json, then generates the app's zod schemas from it. */

const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const prettier = require('prettier');

const ROOT_DIRECTORY = path.dirname(__dirname);
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/api/generated');

function exportOpenApiDocument() {
  const document = execFileSync(PYTHON_PATH, ['-m', 'app.export_openapi'], {
    cwd: SERVER_DIRECTORY,
  });
  fs.writeFileSync(OPENAPI_PATH, document);
}

async function generateSchemas() {
  const { createClient } = await import('@hey-api/openapi-ts');
  await createClient({
    input: OPENAPI_PATH,
    output: OUTPUT_DIRECTORY,
    plugins: [{ name: 'zod', requests: false }],
    logs: { file: false, level: 'warn' },
  });

  // The zod plugin emits no type syntax, so its TypeScript file is valid JavaScript.
  const typeScriptPath = path.join(OUTPUT_DIRECTORY, 'zod.gen.ts');
  const javaScriptPath = path.join(OUTPUT_DIRECTORY, 'schemas.js');
  const prettierOptions = await prettier.resolveConfig(javaScriptPath);
  const source = await prettier.format(fs.readFileSync(typeScriptPath, 'utf8'), {
    ...prettierOptions,
    filepath: javaScriptPath,
  });
  fs.writeFileSync(javaScriptPath, source);
  fs.rmSync(typeScriptPath);
}

exportOpenApiDocument();
generateSchemas();
