import type { Layer } from '/app/domain/layers/models/Layer'
import type { Message } from '/errors/UserError'

/** Why the layer cannot be edited, and what to do about it: a downloaded copy has no lock to open. */
export const lockedKey = ({ source }: Layer): Message['key'] =>
  source.remote ? 'services.remote.locked' : 'layers.lockedMessage'
