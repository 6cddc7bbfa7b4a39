// All that can be checked of the phone apps without Xcode or the Android SDK.
import { mkdirSync, readdirSync, rmSync } from 'node:fs'

import { codeFilesIn, refuseStrayAddresses } from '../privacy/addresses.mjs'
import { checkBundles } from './checkBundles.mjs'
import { checkAutolinking, checkCodegen } from './checkModules.mjs'
import { run } from './run.mjs'

const FOLDER = 'build/native-check'

const checkAssets = async () => {
  await run(process.execPath, ['scripts/native/stageAssets.mjs'])
  refuseStrayAddresses(codeFilesIn('build/phone-assets'))
  return readdirSync('build/phone-assets').join(', ')
}

const checks = {
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  assets: checkAssets,
  bundles: checkBundles
}

rmSync(FOLDER, { recursive: true, force: true })
mkdirSync(FOLDER, { recursive: true })

await Promise.all(
  Object.entries(checks).map(async ([name, check]) => {
    try {
      console.log(`ok    ${name}: ${await check(FOLDER)}`)
    } catch (error) {
      console.error(`FAIL  ${name}: ${error.message}`)
      process.exitCode = 1
    }
  })
)
