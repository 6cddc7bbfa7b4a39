import type { Entry } from '/app/domain/collecting/models/Answer'

/** Several choices are one text, `Moss; Ivy`, which reads well in any export. */
export const splitChoices = (entry: Entry): string[] =>
  String(entry ?? '')
    .split(';')
    .map(choice => choice.trim())
    .filter(Boolean)

/** The result follows the order of `offered`, so equal answers are equal text. */
export const toggleChoice = (
  entry: Entry,
  choice: string,
  offered: string[]
): Entry => {
  const chosen = new Set(splitChoices(entry))
  if (!chosen.delete(choice)) chosen.add(choice)
  const ordered = [...new Set([...offered, ...chosen])]
  return ordered.filter(one => chosen.has(one)).join('; ') || null
}

/** The designer's list: one choice a line. */
export const parseChoiceList = (text: string): string[] => [
  ...new Set(
    text
      .split('\n')
      .map(line => line.trim())
      .filter(Boolean)
  )
]
