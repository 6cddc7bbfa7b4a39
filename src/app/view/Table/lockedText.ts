import type { Layer } from '/app/domain/layers/models/Layer'
import { t } from '/locales/translate'

/** Why the layer cannot be edited, and what to do about it. */
export const lockedText = ({ source }: Layer): string =>
  t(source.remote ? 'services.remote.locked' : 'table.locked')
