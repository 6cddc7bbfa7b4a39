import type { Tool } from '/app/domain/tools/models/Tool'

export const TOOLS: Tool[] = []

export const findTool = (toolId: string): Tool | undefined =>
  TOOLS.find(({ id }) => id === toolId)
