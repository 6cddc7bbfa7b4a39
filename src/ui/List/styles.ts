import { StyleSheet } from 'react-native'

import { type Colors, radius, space } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    list: {
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.list,
      backgroundColor: colors.paper,
      overflow: 'hidden'
    },
    divided: { borderTopWidth: 1, borderTopColor: colors.border },
    item: { flexDirection: 'row', alignItems: 'center' },
    selected: { backgroundColor: colors.primarySoft },
    main: {
      flex: 1,
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: 12,
      paddingVertical: space.s
    },
    leading: {
      minWidth: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center'
    },
    texts: { flex: 1 },
    trailing: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: space.s
    }
  })
