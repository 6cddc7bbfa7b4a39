/** Any text as the name of a table or a column. */
export const quoteName = (name: string): string =>
  `"${name.replace(/"/g, '""').replace(/\0/g, ' ')}"`
