import { spawnSync } from 'node:child_process'

import { expect, test } from '@playwright/test'

const runFaults = (...options: string[]) => {
  const { stdout, stderr } = spawnSync(
    'npm',
    ['run', '--silent', 'test:faults', '--', ...options],
    { encoding: 'utf8' }
  )
  return (stderr + stdout).trim()
}

test.skip(
  process.platform !== 'linux',
  'Failing writes are injected with LD_PRELOAD'
)

test('no kind of fault loses anything, on either storage adapter @long', () => {
  expect(runFaults('--rounds', '14')).toMatch(/\n14 rounds, 0 lost$/)
})

test('the fault test catches commits that are not atomic @long', () => {
  const output = runFaults(
    '--rounds',
    '60',
    '--adapter',
    'phone',
    '--broken-commit',
    '--bail'
  )
  expect(output).toMatch(/AssertionError[^]*\n\d+ rounds, 1 lost$/)
})
