import { readFileSync } from 'node:fs'

import { button, expect, openMenu, review, tap, test } from '../support'
import { textbox } from '../table/tableActions'
import {
  completion,
  expectHeights,
  openPlugins,
  pickPlugin,
  pluginSource
} from './support'

test(
  'stops a plugin that loops, reaches for the network or edits without approval',
  { tag: '@long' },
  async ({ device }) => {
    const { page } = device
    const server = await openPlugins(device)
    const alert = page.getByRole('alert')
    const denied = page.getByText('You denied it')
    const edit = `return { type: 'edits', layerId, edits: [{ action: 'deleteWhere', where: 'TRUE' }] }`
    const reach = `gismap.fetch('${server.url}/take', { body: { note: 'a\\u200bb' } })`
    const attempts = {
      loop: 'for (;;);',
      match: `/^(a+)+$/.test('a'.repeat(60) + 'b')`,
      hoard: 'for (const all = []; ; ) all.push(new Uint8Array(4e6))',
      recurse: 'const deeper = () => deeper() + 1; deeper()',
      fetch: `await fetch('${server.url}/direct')`,
      ask: `await ${reach}; await ${reach}`,
      edit
    }
    const install = async (permissions: string[]) => {
      const cases = Object.entries(attempts).map(
        ([name, body]) => `if (what === '${name}') { ${body} }`
      )
      const params = [
        { id: 'layerId', type: 'layer', label: 'Layer' },
        { id: 'what', type: 'text', label: 'What' }
      ]
      await pickPlugin(
        page,
        pluginSource(cases.join('\n'), {
          permissions,
          timeLimitSeconds: 2,
          commands: [{ id: 'run', title: 'Try it', params }]
        })
      )
      await tap(page, 'Install')
      await expect(page.getByText('Installed Tester')).toBeVisible()
      await tap(page, 'Try it')
    }
    const attempt = async (what: keyof typeof attempts) => {
      await textbox(page, 'What').fill(what)
      await tap(page, 'Run')
    }

    await pickPlugin(page, pluginSource('', { permissions: ['everything'] }))
    await expect(alert).toContainText('manifest is not valid. permissions.0')

    await install([])
    for (const [what, message] of [
      ['loop', 'more than 2 seconds and was stopped'],
      ['hoard', 'more than 128 MB of memory'],
      ['match', 'more than 2 seconds and was stopped'],
      ['recurse', 'stack'],
      ['fetch', "'fetch' is not defined"],
      ['ask', 'lacks the “network” permission'],
      ['edit', 'lacks the “edit” permission']
    ] as const) {
      await attempt(what)
      await expect(alert).toContainText(message)
    }
    await review(page, 'plugin-stopped')

    await tap(page, 'Back')
    await install(['network', 'edit'])
    await attempt('ask')
    await expect(page.getByText(`POST ${server.url}/take`)).toBeVisible()
    await expect(page.getByText('"note": "a\\u{200b}b"')).toBeVisible()
    expect(server.requests).toEqual([])
    await tap(page, 'Send')
    await expect.poll(() => server.requests).toHaveLength(1)
    await tap(page, 'Deny')
    await expect(denied).toBeVisible()

    await attempt('edit')
    await expect(page.getByText('3 to delete')).toBeVisible()
    await tap(page, 'Deny')
    await expect(denied).toBeVisible()
    await expectHeights(page, ['10', '30', '25'])
    expect(server.requests).toHaveLength(1)
    await server.stop()
  }
)

test(
  'turns prompts into SQL and edits, against a stand-in for a language model',
  { tag: '@long' },
  async ({ device }) => {
    const { page } = device
    const server = await openPlugins(device)
    const send = async (prompt: string, reply: unknown) => {
      server.replies = [completion(reply)]
      await textbox(page, 'Prompt').fill(prompt)
      await tap(page, 'Run')
      await expect(page.getByText(/height\W+integer/)).toBeVisible()
      await expect(button(page, 'Send')).toBeEnabled()
      await review(page, 'plugin-request')
      await tap(page, 'Send')
    }

    for (const name of ['Natural-language GIS', 'Assisted editing']) {
      await expect(page.getByRole('switch', { name })).not.toBeChecked()
      await page.getByRole('switch', { name }).tap()
    }
    await tap(page, 'Ask about the layers')
    await tap(page, 'Set up')
    await textbox(page, 'Address').fill(`${server.url}/v1`)
    await textbox(page, 'Model').fill('small')
    await page.getByLabel('Key', { exact: true }).fill('key-of-the-user')
    await review(page, 'plugin-model')
    await tap(page, 'Save')

    await send('Which are tall?', 'I like trees.')
    await expect(page.getByRole('alert')).toContainText('not be understood')
    const sql = 'SELECT * FROM trees WHERE height > 20'
    await send('Which are tall?', { sql })
    await expect(page.getByText(sql)).toBeVisible()
    await review(page, 'plugin-sql')
    await tap(page, 'Run SQL')
    await expect(page.getByText(/^2 rows/)).toBeVisible()
    await tap(page, 'Back')
    await tap(page, 'Back')

    await tap(page, 'Describe an edit')
    const raise = {
      action: 'updateWhere',
      where: "species LIKE 'quercus'",
      set: { height: 'height + 1' }
    }
    for (const isUndone of [true, false]) {
      await send('The oaks grew a metre', { edits: [raise] })
      await expect(page.getByText('height: 25 → 26')).toBeVisible()
      await review(page, 'plugin-edits')
      await tap(page, 'Apply')
      await expect(page.getByText('Edited 2 features')).toBeVisible()
      if (!isUndone) break
      await review(page, 'plugin-form')
      await tap(page, 'Undo')
      await expect(page.getByText(/Edits by Assisted editing/)).toBeVisible()
    }
    await expectHeights(page, ['11', '30', '26'])

    expect(server.requests).toEqual(
      Array(4).fill({
        path: '/v1/chat/completions',
        authorization: 'Bearer key-of-the-user',
        body: expect.not.stringContaining('Quercus')
      })
    )
    await server.stop()
  }
)

test(
  'installs the example, runs it from Tools, turns it off and removes it',
  { tag: '@long' },
  async ({ device }) => {
    const { page } = device
    await (await openPlugins(device)).stop()
    const command = /^Draw the bounding box/
    const toggle = page.getByRole('switch', { name: 'Survey helpers' })

    await pickPlugin(
      page,
      readFileSync('examples/survey-helpers.plugin.js', 'utf8')
    )
    await expect(page.getByText('Edit features and add layers')).toBeVisible()
    await review(page, 'plugin-install')
    await tap(page, 'Install')
    await expect(toggle).toBeChecked()
    await review(page, 'plugins')

    await tap(page, 'Back')
    await openMenu(page, 'Tools')
    await tap(page, command)
    await tap(page, 'Run')
    await tap(page, 'Add layer')
    await expect(page.getByText(/^Added.*Box of trees/)).toBeVisible()
    await expect(page.getByRole('region', { name: 'Layers' })).toContainText(
      'Box of trees'
    )
    await tap(page, 'Close')

    await openMenu(page, 'Plugins')
    await toggle.tap()
    await expect(button(page, command)).toBeHidden()
    await tap(page, 'Remove')
    await expect(page.getByText('Remove “Survey helpers”?')).toBeVisible()
    await tap(page, 'Remove')
    await expect(toggle).toBeHidden()
  }
)
