/** Work that ends sooner shows no progress, which would only flicker. */
export const SLOW_MS = 300
