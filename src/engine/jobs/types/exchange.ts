export type ExchangeJobs = Record<never, never>
