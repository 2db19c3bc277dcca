/** Applies the migrations, then runs the API, Metro and the browser preview until Ctrl-C. */

const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const { parseEnv } = require('node:util');

const { concurrently } = require('concurrently');

const SERVER_DIRECTORY = 'server';
const SERVER_ENV_PATH = 'server/.env';
const PYTHON_PATH = '.venv/bin/python';
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';
const PREVIEW_PORT = 8082;
const PREVIEW_ORIGINS = [`http://localhost:${PREVIEW_PORT}`, `http://127.0.0.1:${PREVIEW_PORT}`];

function runPython(...args) {
  return spawnSync(PYTHON_PATH, args, { cwd: SERVER_DIRECTORY, encoding: 'utf8' });
}

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function checkServerPackages() {
  if (runPython('-c', 'import alembic, fastapi, uvicorn').status !== 0) {
    exitWithError(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
  }
}

function applyMigrations() {
  const { status, stdout, stderr } = runPython('-m', 'alembic', 'upgrade', 'head');
  if (stdout.includes('PostgreSQL is unreachable')) {
    console.log(
      'The PostgreSQL database at DATABASE_URL is unreachable: usage events are dropped, and extraction still works.',
    );
  } else if (status !== 0) {
    exitWithError(stdout + stderr);
  }
}

function buildServerEnvironment() {
  const envFileText = fs.existsSync(SERVER_ENV_PATH)
    ? fs.readFileSync(SERVER_ENV_PATH, 'utf8')
    : '';
  const settings = { ...parseEnv(envFileText), ...process.env };
  return {
    EXTRACTOR: settings.EXTRACTOR || 'rule_based',
    CORS_ALLOWED_ORIGINS: settings.CORS_ALLOWED_ORIGINS || PREVIEW_ORIGINS.join(','),
  };
}

function startProcesses(serverEnvironment) {
  // The project uses no Expo account or hosted service, so the CLI has nothing to fetch.
  const expoEnvironment = { EXPO_OFFLINE: '1', BROWSER: 'none' };
  const commands = [
    {
      name: 'api',
      command: `${PYTHON_PATH} -m uvicorn --factory app.main:create_app --host 0.0.0.0 --port 8000 --no-access-log --reload --reload-dir app`,
      cwd: SERVER_DIRECTORY,
      env: serverEnvironment,
    },
    { name: 'metro', command: 'expo start --dev-client', env: expoEnvironment },
    {
      name: 'preview',
      command: `expo start dev --web --port ${PREVIEW_PORT}`,
      env: expoEnvironment,
    },
  ];
  const options = { prefixColors: ['auto'], killOthersOn: ['failure'] };
  concurrently(commands, options).result.catch(() => {
    process.exitCode = 1;
  });
}

checkServerPackages();
applyMigrations();
const serverEnvironment = buildServerEnvironment();
console.log(`Using EXTRACTOR=${serverEnvironment.EXTRACTOR}; ${SERVER_ENV_PATH} can change it.`);
console.log(`Browser preview: ${PREVIEW_ORIGINS[0]}`);
startProcesses(serverEnvironment);
