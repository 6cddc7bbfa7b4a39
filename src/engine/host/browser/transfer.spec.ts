import { deliver } from './transfer'

const DATA_URL = 'http://127.0.0.1/data/'

const output = {
  path: 'scratch/output',
  close: async () => new File(['features'], 'output'),
  discard: async () => undefined
}

/** Stands in for the WebView and the loopback server, of which `arrives` says how much gets through. */
const sendThrough = (arrives: (body: Blob) => number): void => {
  let size = 0
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_, init) => {
    if (init?.method === 'PUT') size = arrives(init.body as Blob)
    return new Response(null, { headers: { 'content-length': String(size) } })
  })
}

afterEach(() => jest.restoreAllMocks())

it('hands an output over whole in a WebView that sends files on disk empty', async () => {
  sendThrough(body => (body instanceof File ? 0 : body.size))

  expect(await deliver(output, 'file', DATA_URL)).toMatchObject({ size: 8 })
})

it('fails when less arrives than was sent', async () => {
  sendThrough(() => 3)

  await expect(deliver(output, 'file', DATA_URL)).rejects.toThrow('3 of 8')
})
