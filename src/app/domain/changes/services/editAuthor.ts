let author = ''

/** The name that signs edits from now on. */
export const setEditAuthor = (name: string): void => {
  author = name.trim()
}

export const editAuthor = (): string => author
