// Lints, type-checks and tests everything under python/. Arguments go to pytest.
import { run } from './system/commands.mjs'
import { ensurePython, pythonRoot } from './system/python.mjs'

const { python, env } = ensurePython()
run('npm', ['run', '--silent', 'build:notebook'])
for (const check of [
  ['ruff', 'check', '--quiet'],
  ['ruff', 'format', '--check', '--quiet'],
  ['mypy'],
  ['pytest', '--quiet', ...process.argv.slice(2)]
]) {
  run(python, ['-m', ...check], { cwd: pythonRoot, env })
}
