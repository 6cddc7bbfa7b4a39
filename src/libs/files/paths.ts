/** Splits a store path. Names come from users' files too, so none may lead out of the data folder. */
export const pathParts = (path: string): string[] => {
  const parts = path.split('/').filter(Boolean)
  if (parts.some(part => part === '..' || part === '.'))
    throw new Error(`Not a path inside the data folder: ${path}`)
  return parts
}

export const folderOf = (path: string): string =>
  pathParts(path).slice(0, -1).join('/')

export const nameOf = (path: string): string => pathParts(path).at(-1) ?? ''

export const isWithin = (path: string, folder: string): boolean =>
  path === folder || path.startsWith(`${folder}/`)

export const STAGING_FOLDER = 'staging'
