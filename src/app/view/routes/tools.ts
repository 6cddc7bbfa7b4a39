import type { ToolRun } from '/app/domain/tools/models/ToolRun'

import { lazyView } from './lazyView'
import type { Routes } from './types'

export interface ToolPanels {
  tools: Record<never, never>
  /** With `run`, the form opens as that run left it. */
  tool: { toolId: string; run?: ToolRun }
}

export const toolRoutes: Routes<ToolPanels> = {
  panels: {
    tools: lazyView(() => import('/app/view/Tools'), 'ToolsPanel'),
    tool: lazyView(() => import('/app/view/ToolForm'), 'ToolPanel')
  }
}
