import { formatValue } from '/app/domain/collecting/services/formatValue'

/** Who and when, with either left out if it is not known. */
export const byline = ({
  author,
  time
}: {
  author?: string
  time?: string
}): string =>
  [author, time && formatValue('datetime', time)].filter(Boolean).join(' · ')
