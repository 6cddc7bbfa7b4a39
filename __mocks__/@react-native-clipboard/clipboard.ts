import { device } from '/tests/device'

export default {
  setString: (text: string) => {
    device.clipboard = text
  }
}
