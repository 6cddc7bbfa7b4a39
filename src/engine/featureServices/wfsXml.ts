import {
  streamElements,
  type XmlElement
} from '/engine/formats/xml/streamElements'
import type { InputFile } from '/engine/host/types'
import { UserError } from '/errors/UserError'

const NO_PROSE = new Set<string>()

export const localName = (name: string): string =>
  name.slice(name.indexOf(':') + 1)

/**
 * Visits the wanted elements of a WFS answer, and gives its root. A server may report a failure with
 * status 200, even after some features.
 */
export const readWfsXml = (
  file: InputFile,
  wanted: string[],
  visit: (element: XmlElement, ancestors: XmlElement[]) => void
): XmlElement | undefined => {
  try {
    return streamElements(
      file,
      [...wanted, 'ExceptionText', 'ServiceException'],
      (element, ancestors) => {
        if (wanted.includes(element.name)) return visit(element, ancestors)
        throw new UserError('offline.reason.serviceException', {
          text: element.text.trim().slice(0, 200)
        })
      },
      () => undefined,
      NO_PROSE
    )
  } catch (error) {
    const isBroken =
      error instanceof UserError &&
      /^files\.xml\.(endsEarly|tooDeep)$/.test(error.key)
    throw isBroken ? new UserError('services.reason.brokenXml') : error
  }
}
