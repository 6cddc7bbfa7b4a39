// npm runs this after an install in the checkout, and before it packs a tarball or a git URL.
import path from 'node:path'

import { projectRoot, run } from './system/commands.mjs'

const { npm_command: command, INIT_CWD: startedIn = '' } = process.env
const isPacking =
  ['pack', 'publish'].includes(command) ||
  path.relative(projectRoot, startedIn).startsWith('..')

run('npx', ['patch-package'])
if (isPacking) run('npm', ['run', '--silent', 'build'])
