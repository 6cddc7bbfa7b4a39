/** `name`, or `name (2)` if that is taken. `taken` holds lower-case names, and gains the result. */
export const freeName = (name: string, taken: Set<string>): string => {
  let candidate = name
  for (let copy = 2; taken.has(candidate.toLowerCase()); copy++) {
    candidate = `${name} (${copy})`
  }
  taken.add(candidate.toLowerCase())
  return candidate
}
