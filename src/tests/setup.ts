import { phone } from '/tests/phone'

afterAll(phone.discard)
