import { cameraAlong } from '/geo/cameraPath'

import { PathRecorder } from './PathRecorder'
import { parseRichText } from './richText'

describe('the text of a slide', () => {
  it('has headings, nested lists, bold, italic and links', () => {
    expect(
      parseRichText(
        '# Oaks & co\n***Old*** [trees](https://example.org)\n\n3. a\n   - b'
      )
    ).toEqual([
      { kind: 'heading', spans: [{ text: 'Oaks & co' }] },
      {
        kind: 'paragraph',
        spans: [
          { text: 'Old', isBold: true, isItalic: true },
          { text: ' ' },
          { text: 'trees', link: 'https://example.org' }
        ]
      },
      { kind: 'item', marker: '3.', depth: 0, spans: [{ text: 'a' }] },
      { kind: 'item', marker: '•', depth: 1, spans: [{ text: 'b' }] }
    ])
  })

  it.each([
    '<script>alert(1)</script>',
    '[go](javascript:alert(1))',
    '![photo](https://example.org/a.png)',
    '2 * 3 < 7 & "so" on'
  ])('keeps %s as it was typed', text => {
    const spans = parseRichText(text).flatMap(block => block.spans)
    expect(spans.map(span => span.text).join('')).toBe(text)
    expect(spans.filter(({ link }) => link)).toEqual([])
  })
})

it('records ten keyframes a second at most, a pause as a pause, and the very last frame', () => {
  const at = (lon: number) => ({ lon, lat: 0, zoom: 4, pitch: 0, bearing: 0 })
  const recorder = new PathRecorder(at(0))
  recorder.add(at(0), 1000)
  expect(recorder.hasMoved).toBe(false)

  for (let frame = 1; frame <= 60; frame++)
    recorder.add(at(frame), 5000 + frame * 16)
  recorder.add(at(70), 10_000)
  recorder.add(at(71), 10_016)

  const { keyframes } = recorder
  expect(keyframes.length).toBeLessThan(16)
  expect(keyframes.at(-1)).toEqual({ t: 5100, camera: at(71) })
  expect([0, 0.3, 0.9].map(share => cameraAlong(keyframes, share).lon)).toEqual(
    [0, 60, 60]
  )
})
