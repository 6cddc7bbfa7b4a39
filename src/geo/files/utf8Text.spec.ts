import { removeWhatHermesLacks } from '/tests/hermes'

const bytes = new TextEncoder().encode('\uFEFFaé€𝄞')

it('reads any first part of a text as its whole characters, on Hermes too', () => {
  // fflate looks for TextDecoder as it loads.
  removeWhatHermesLacks()
  const { utf8Text } =
    jest.requireActual<typeof import('./utf8Text')>('./utf8Text')

  const parts = Array.from(bytes, (_, at) => utf8Text(bytes.slice(0, at + 1)))

  expect([...new Set(parts)]).toEqual(['', 'a', 'aé', 'aé€', 'aé€𝄞'])
})
