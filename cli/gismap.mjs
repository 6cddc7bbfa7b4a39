#!/usr/bin/env node
import { existsSync } from 'node:fs'

const built = new URL('../dist/cli/index.mjs', import.meta.url)
if (existsSync(built)) await import(built)
else {
  console.error('gismap is not built yet. Run: npm run build')
  process.exitCode = 1
}
