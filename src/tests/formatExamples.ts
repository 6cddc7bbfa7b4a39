import fs from 'node:fs'
import path from 'node:path'

export const KML = `<?xml version="1.0"?>
<k:kml xmlns:k="http://www.opengis.net/kml/2.2"><Document><name>Site</name>
  <Style id="red"><LineStyle><color>ff0000ff</color></LineStyle></Style>
  <StyleMap id="map"><Pair><key>normal</key><styleUrl>#red</styleUrl></Pair></StyleMap>
  <Schema id="s"><SimpleField name="tag" type="int"/></Schema>
  <Placemark><name>Fish & chips</name><description>Open<br>late</description>
    <TimeStamp><when>2026-07-01T14:30:00+02:00</when></TimeStamp>
    <ExtendedData><SchemaData schemaUrl="#s"><SimpleData name="tag">9007199254740993</SimpleData></SchemaData></ExtendedData>
    <Point><coordinates> 10, 50, 7 </coordinates></Point></Placemark>
  <Folder><name>Plots</name><Placemark><styleUrl>#map</styleUrl>
    <Style><PolyStyle><color>7f00ff00</color></PolyStyle></Style>
    <Polygon><outerBoundaryIs><LinearRing><coordinates>0,0 4,0 4,4</coordinates></LinearRing></outerBoundaryIs>
    <innerBoundaryIs><LinearRing><coordinates>2,1 3,1 3,2 2,1</coordinates></LinearRing></innerBoundaryIs></Polygon>
  </Placemark><Placemark><name>Nowhere</name></Placemark></Folder>
  <NetworkLink><Link><href>more.kml</href></Link></NetworkLink>
</Document></k:kml>`

export const GPX = `<gpx version="1.1">
  <wpt lat="50" lon="10"><ele>7</ele><name>007</name><extensions><g:Ext><g:Depth>3</g:Depth></g:Ext></extensions></wpt>
  <trk><name>Walk</name>
    <trkseg><trkpt lat="50" lon="10"><ele>1</ele><time>2026-07-01T10:00:00Z</time></trkpt><trkpt lat="51" lon="10"><ele>2</ele></trkpt></trkseg>
    <trkseg><trkpt lat="52" lon="10"><ele>3</ele></trkpt><trkpt lat="53" lon="10"><ele>4</ele><time>2026-07-01T11:00:00Z</time></trkpt></trkseg>
  </trk></gpx>`

/** From codes and values that are divided by spaces. */
export const dxfOf = (entities: string, blocks = ''): string =>
  `0 SECTION 2 BLOCKS ${blocks} 0 ENDSEC 0 SECTION 2 ENTITIES ${entities} 0 ENDSEC 0 EOF`
    .split(/\s+/)
    .join('\r\n')

export const DXF = dxfOf(
  `0 LWPOLYLINE 8 Contours 38 120 10 0 20 0 42 1 10 2 20 0
   0 INSERT 2 tree 10 10 20 10 41 2 42 2 50 90 0 ATTRIB 10 10 20 10 1 T17 0 SEQEND
   0 ARC 10 5 20 0 40 1 50 0 51 90 230 -1
   0 HATCH 92 3 10 0 20 0 10 9 20 0 10 9 20 9 97 0 92 2 10 6 20 1 10 8 20 1 10 8 20 3 97 0 75 0
   0 SPLINE 71 2 40 0 40 0 40 0 40 1 40 1 40 1 10 0 20 0 10 1 20 2 10 2 20 0
   0 MTEXT 10 1 20 1 1 {\\fArial|b1;45%%d}\\PH\\U+00F6he
   0 LINE 67 1 10 0 20 0 11 1 21 1
   0 3DSOLID`,
  '0 BLOCK 2 TREE 10 1 20 0 0 LINE 10 1 20 0 11 2 21 0 0 ENDBLK'
)

/** Written by `ogr2ogr -lco GEOMETRY_ENCODING=GEOARROW`: a 3D polygon, and a row of nulls. */
export const GEOARROW = fs.readFileSync(
  path.join(__dirname, 'fixtures/geoarrow.parquet')
)
