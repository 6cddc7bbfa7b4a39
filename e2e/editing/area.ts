/** Of a polygon's outline, in square degrees, by the shoelace formula from its first vertex. */
export const planarArea = ({
  coordinates: [ring]
}: {
  coordinates: number[][][]
}) => {
  const shifted = ring.map(([x, y]) => [x - ring[0][0], y - ring[0][1]])
  return (
    Math.abs(
      shifted
        .slice(1)
        .reduce(
          (sum, [x, y], index) =>
            sum + shifted[index][0] * y - x * shifted[index][1],
          0
        )
    ) / 2
  )
}
