// Installs the Python engine's environment if it is missing, and starts the engine.
import { run } from './system/commands.mjs'
import { ensurePython } from './system/python.mjs'

const { python, env } = ensurePython()
run(python, ['-m', 'gismap_engine', ...process.argv.slice(2)], { env })
