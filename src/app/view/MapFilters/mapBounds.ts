import type { Box } from '/geo/types'
import { createSignal } from '/ui/signal'

/** What the open map shows, for the table above it. */
export const mapBounds = createSignal<Box | null>(null)
