import type { ReceivedPackage } from '/app/domain/exchange/models/Manifest'
import { EditSigner } from '/app/view/Merge/EditSigner'
import type { NamedFile } from '/libs/files/types'

import { lazyView } from './lazyView'
import type { Routes } from './types'

export interface ExchangePanels {
  /** The panel owns the package from then on, and discards it when it closes. */
  merge: { received: ReceivedPackage }
}

export interface ExchangeScreens {
  sharePackage: { projectId: string }
  openPackage: { file: NamedFile }
}

export const exchangeRoutes: Routes<ExchangePanels, ExchangeScreens> = {
  panels: { merge: lazyView(() => import('/app/view/Merge'), 'MergePanel') },
  screens: {
    sharePackage: lazyView(
      () => import('/app/view/SharePackage'),
      'SharePackageScreen'
    ),
    openPackage: lazyView(
      () => import('/app/view/OpenPackage'),
      'OpenPackageScreen'
    )
  },
  appCompanions: [EditSigner]
}
