import type { ReactElement } from 'react'

import { t } from '/locales/translate'
import { Notice } from '/ui/Notice'
import { Sheet } from '/ui/Sheet'

export const LayerGone = ({ title }: { title: string }): ReactElement => (
  <Sheet title={title}>
    <Notice tone="error" message={t('storage.layerGone')} />
  </Sheet>
)
