import { databaseContract } from '/tests/contracts/database'
import { keepsContract } from '/tests/contracts/inJest'

describe("the phone's database store", () => keepsContract(databaseContract))
