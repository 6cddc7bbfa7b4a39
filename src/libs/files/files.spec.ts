import { filesContract } from '/tests/contracts/files'
import { keepsContract } from '/tests/contracts/inJest'

describe("the phone's file store", () => keepsContract(filesContract))
