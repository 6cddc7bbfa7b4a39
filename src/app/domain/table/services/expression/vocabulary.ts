export const KEYWORDS = new Set(
  'AND AS BETWEEN CASE CAST ELSE END ESCAPE FALSE FROM GLOB ILIKE IN IS LIKE NOT NULL OR SELECT THEN TRUE WHEN'.split(
    ' '
  )
)

export const CAST_TYPES = ['TEXT', 'INTEGER', 'REAL']

const MANY = 100

const taking = (
  least: number,
  most: number,
  names: string
): [string, [number, number]][] =>
  names.split(' ').map(name => [name, [least, most]])

/** SQLite's functions that read nothing but their arguments, with how many they take. */
export const FUNCTIONS = new Map([
  ...taking(0, 0, 'pi'),
  ...taking(1, 1, 'abs ceil floor sign sqrt exp ln log10 sin cos tan'),
  ...taking(1, 1, 'asin acos atan degrees radians length lower upper'),
  ...taking(1, 2, 'round trim ltrim rtrim'),
  ...taking(2, 2, 'pow power atan2 instr ifnull nullif json_extract'),
  ...taking(2, 3, 'substr substring'),
  ...taking(3, 3, 'replace iif'),
  ...taking(1, MANY, 'concat date time datetime julianday'),
  ...taking(2, MANY, 'coalesce min max strftime')
])
