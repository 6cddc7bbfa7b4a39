import { View } from 'react-native'

/** Pick with `fireEvent(screen.getByTestId('system-date-picker'), 'valueChange', {}, date)`. */
export default (props: object) => (
  <View testID="system-date-picker" {...props} />
)

export const DateTimePickerAndroid = { open: jest.fn() }
