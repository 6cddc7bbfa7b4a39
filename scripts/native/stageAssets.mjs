// Fills build/phone-assets with what both phone apps carry. Gradle and Xcode run this on every build.
import { execFileSync } from 'node:child_process'
import { cpSync, rmSync } from 'node:fs'

import { writeStandalonePage } from '../buildStandalonePage.mjs'

const STAGE = 'build/phone-assets'

rmSync(STAGE, { recursive: true, force: true })
for (const script of ['buildEnginePage', 'buildScenePage']) {
  execFileSync(process.execPath, [`scripts/${script}.mjs`], {
    stdio: 'inherit'
  })
}
for (const folder of ['map', 'fonts']) {
  cpSync(`src/assets/${folder}`, `${STAGE}/${folder}`, { recursive: true })
}
writeStandalonePage(`${STAGE}/standalone.html`)
