import { ensureConda } from './install.mjs'

/** Installs Trino and its Java, 1.4 GB, and gives their folder. */
export const ensureTrino = () => ensureConda('trino', ['trino-server=434'])
