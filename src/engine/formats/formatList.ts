import type { VectorFormat } from '/engine/formats/types'

/** The first format that recognises a file's content reads it. */
export const formatList: VectorFormat[] = []
