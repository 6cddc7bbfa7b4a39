const MAX_LENGTH = 80

/** A project's or layer's name may hold anything; a file's may not. Keeps the end, with its extension. */
export const safeFileName = (name: string): string =>
  [...name.replace(/[\p{Cc}/\\:*?"<>|#%]/gu, '_').replace(/^\.+/, '_')]
    .slice(-MAX_LENGTH)
    .join('')
