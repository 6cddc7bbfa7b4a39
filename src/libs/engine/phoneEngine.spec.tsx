import { appendFileSync, truncateSync } from 'node:fs'
import { request } from 'node:http'

import { render } from '@testing-library/react-native/pure'

import { files } from '/libs/files'
import { nativePath } from '/libs/files/nativePath'
import { bytesOf, outcomeOf, textOf } from '/tests/contracts/contract'
import { engineContract, runJob, startSpinning } from '/tests/contracts/engine'
import { keepsContract, nativeAdapters } from '/tests/contracts/inJest'
import { requireOutsideJest } from '/tests/outsideJest'
import { phone } from '/tests/phone'
import { webViews } from '/tests/webViews'

import { EngineHolder } from './EngineHolder'
import { loopbackUrl } from './phone/loopback'

jest.unmock('/libs/engine/phone/phonePlatform')

beforeAll(async () => {
  await requireOutsideJest('./scripts/buildEnginePage.mjs').buildEnginePage({
    outDir: `${phone.folder('bundle')}/engine`,
    alias: [
      {
        find: '/engine/jobs/jobList',
        replacement: require.resolve('/tests/contracts/jobList')
      }
    ]
  })
  // The page mounts when a job asks for it, outside any test's `act`.
  render(<EngineHolder />)
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
})

describe("the phone's engine", () => {
  keepsContract(engineContract)

  it('fails the job whose WebView dies, and loads another for the next', async () => {
    const { outcome } = await startSpinning(nativeAdapters)
    await webViews.page!.close()

    expect(await outcome).toBe('failed')
    expect(await outcomeOf(runJob(nativeAdapters, 'create'))).toBe('done')
  })

  describe('in a WebView with no file system', () => {
    beforeAll(async () => {
      webViews.beforeLoad = page =>
        page.route('**/engine.worker*.js', async route => {
          const response = await route.fetch()
          const body = `delete StorageManager.prototype.getDirectory;${await response.text()}`
          await route.fulfill({ response, body })
        })
      await webViews.page!.close()
    })

    keepsContract(engineContract)

    it('reads the end of a 5 GB file in place, though it has room for only 100 MB', async () => {
      await files.write('large', new Uint8Array())
      truncateSync(nativePath('large'), 5e9)
      appendFileSync(nativePath('large'), 'ab')

      const answer = await runJob(nativeAdapters, 'tail', [], {
        provide: async ({ key }) => (key === 'absent' ? null : 'large')
      }).finally(() => files.remove('large'))

      expect(answer).toEqual([5e9 + 2, [97, 98], null, 5e9 + 2])
    })
  })
})

describe('the loopback server', () => {
  const statusOf = (method: string, url: string, headers = {}) =>
    new Promise(resolve => {
      const { origin, port } = new URL(url)
      const path = url.slice(origin.length)
      request({ host: '127.0.0.1', port, path, method, headers }, response =>
        resolve(response.resume().statusCode)
      ).end(method === 'PUT' ? 'new' : undefined)
    })

  it('shows files only under its secret, and takes them only in staging', async () => {
    await files.write('projects/a/layer.gpkg', bytesOf('kept'))
    await files.write('staging/engine/old', bytesOf('old'))
    const root = await loopbackUrl()
    const layer = `${root}/data/projects/a/layer.gpkg`
    const arrival = `${root}/data/staging/engine/arrival`

    expect(await statusOf('GET', layer)).toBe(200)
    expect(await statusOf('PUT', arrival)).toBe(201)
    const refused = await Promise.all([
      statusOf('GET', `${new URL(root).origin}/`),
      statusOf('GET', layer.replace(new URL(root).pathname, '/guess')),
      statusOf('GET', layer, { Host: 'elsewhere.invalid' }),
      statusOf('GET', `${root}/data/../../empty`),
      statusOf('PUT', layer),
      statusOf('DELETE', layer),
      statusOf('PUT', `${root}/data/staging/engine/../../projects/a/x`),
      statusOf('MOVE', arrival, { Destination: layer }),
      statusOf('COPY', arrival, { Destination: layer })
    ])

    expect(refused).toEqual(Array(9).fill(403))
    expect(textOf(await files.read('projects/a/layer.gpkg'))).toBe('kept')
  })
})
