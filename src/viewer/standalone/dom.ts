export type Child = Node | string | false | undefined

/** Strings become text nodes, so nothing that a user typed is read as markup. */
export const element = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<
    Omit<HTMLElementTagNameMap[Tag], 'innerHTML' | 'outerHTML'>
  > = {},
  ...children: Child[]
): HTMLElementTagNameMap[Tag] => {
  const made = Object.assign(document.createElement(tag), properties)
  made.append(...children.flatMap(child => child || []))
  return made
}

export const button = (
  label: string,
  onclick: () => void,
  className = ''
): HTMLButtonElement => element('button', { onclick, className }, label)

/** A round button that shows a sign, and is named by `label`. */
export const signButton = (
  sign: string,
  label: string,
  onclick: () => void
): HTMLButtonElement =>
  element(
    'button',
    { onclick, className: 'round', ariaLabel: label, title: label },
    sign
  )

export const shape = (
  tag: string,
  attributes: Record<string, string | number>,
  ...children: Node[]
): SVGElement => {
  const made = document.createElementNS('http://www.w3.org/2000/svg', tag)
  for (const [name, value] of Object.entries(attributes))
    made.setAttribute(name, String(value))
  made.append(...children)
  return made
}
