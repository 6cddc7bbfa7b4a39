import { Parser } from 'htmlparser2'

import { MAX_FEATURE_MB, MAX_NESTING } from '/engine/formats/limits'
import { detectEncoding } from '/engine/formats/text/detectEncoding'
import { isKnownEncoding, textChunks } from '/engine/formats/text/textChunks'
import type { InputFile } from '/engine/host/types'
import { UserError } from '/errors/UserError'

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string
  attributes: Record<string, string>
  children: XmlElement[]
  text: string
}

export const child = (
  element: XmlElement | undefined,
  name: string
): XmlElement | undefined =>
  element?.children.find(candidate => candidate.name === name)

export const children = (
  element: XmlElement | undefined,
  name: string
): XmlElement[] =>
  element?.children.filter(candidate => candidate.name === name) ?? []

/** Undefined for a missing or blank child. */
export const childText = (
  element: XmlElement | undefined,
  name: string
): string | undefined => child(element, name)?.text.trim() || undefined

/** Whether the document's first element has this name, whatever comes before it. */
export const hasRoot = (text: string, name: string): boolean =>
  new RegExp(`^<(\\w+:)?${name}[\\s>]`).test(
    text.replace(/<\?[^>]*>|<!--[^]*?-->|<!DOCTYPE[^>]*>/g, '').trimStart()
  )

/** Markup that was left unescaped inside these is part of their text. */
const PROSE = new Set(['description', 'desc', 'cmt', 'value', 'text'])

/**
 * Hands over each `wanted` element whole and then forgets it, so that a file of any size fits.
 * Ancestors hold only the plain children that came before. No entity of a DTD is ever expanded.
 * Gives the root element.
 */
export const streamElements = (
  file: InputFile,
  wanted: string[],
  visit: (element: XmlElement, ancestors: XmlElement[]) => void,
  progress: (fraction: number) => void,
  prose = PROSE
): XmlElement | undefined => {
  const head = new TextDecoder().decode(file.read(0, 200))
  // Many files claim Unicode whatever they hold, so only a named code page is believed.
  const named = /encoding=["']((?!utf)[\w-]+)/i.exec(head)?.[1]
  const encoding =
    named && isKnownEncoding(named) ? named : detectEncoding(file)
  const open: XmlElement[] = []
  let root: XmlElement | undefined
  let wantedDepth = 0
  let proseDepth = 0
  let heldLength = 0

  const parser = new Parser(
    {
      onopentag: (tag, attributes) => {
        const parent = open.at(-1)
        if (parent && prose.has(parent.name)) {
          proseDepth++
          parent.text += ' '
          return
        }
        const name = tag.slice(tag.indexOf(':') + 1)
        if (
          open.push({ name, attributes, children: [], text: '' }) > MAX_NESTING
        ) {
          throw new UserError('files.xml.tooDeep', { limit: MAX_NESTING })
        }
        root ??= open[0]
        if (wanted.includes(name)) wantedDepth++
      },
      ontext: text => {
        const element = open.at(-1)
        if (element && element.children.length === 0) element.text += text
      },
      onclosetag: () => {
        if (proseDepth > 0) return void proseDepth--
        const element = open.pop()!
        if (wanted.includes(element.name)) {
          wantedDepth--
          heldLength = 0
          visit(element, open)
        } else if (wantedDepth > 0 || element.children.length === 0) {
          open.at(-1)?.children.push(element)
        }
      }
    },
    { xmlMode: true }
  )

  for (const { text, fraction } of textChunks(file, encoding)) {
    heldLength += text.length
    if (heldLength > MAX_FEATURE_MB << 20) {
      throw new UserError('importing.featureTooLarge', {
        limit: MAX_FEATURE_MB
      })
    }
    parser.write(text)
    progress(fraction)
  }
  if (open.length > 0)
    throw new UserError('files.xml.endsEarly', { name: open.at(-1)!.name })
  return root
}
