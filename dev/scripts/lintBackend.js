const { runBackendCommand } = require('./backendProcess');

const RUFF_ARGUMENTS = ['--config', 'pyproject.toml', '.', '../dev/backend', '../benchmarks'];

async function main() {
  await runBackendCommand(['ruff', 'check', ...RUFF_ARGUMENTS]);
  await runBackendCommand(['ruff', 'format', '--check', ...RUFF_ARGUMENTS]);
  await runBackendCommand(['mypy', '.', '../dev/backend']);
  await runBackendCommand(['lint-imports']);
  await runBackendCommand(['python', 'manage.py', 'makemigrations', '--check', '--dry-run']);
}

main();
