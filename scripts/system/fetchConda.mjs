// Downloads the tests' conda-forge environments ahead. It needs no node_modules.
import { ensurePython } from './python.mjs'
import { ensureTrino } from './trino.mjs'

ensurePython()
ensureTrino()
