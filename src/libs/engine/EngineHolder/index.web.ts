/** The browser starts its workers itself. */
export const EngineHolder = (): null => null
