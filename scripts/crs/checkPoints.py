"""Prints, for widely used systems, a point and where PROJ puts it, with the CRS in each notation."""

import json

from pyproj import CRS, Transformer

PLACES = {
    27700: (-1.5, 53), 28992: (5.1, 52.1), 31467: (9.2, 50.1), 23030: (-3.7, 40.4), 25832: (9, 50),
    2056: (7.4, 46.9), 21781: (8.5, 47.4), 2154: (2.3, 48.9), 27572: (2.3, 48.9), 31370: (4.4, 50.8),
    5514: (14.4, 50.1), 23700: (19, 47.5), 31287: (16.4, 48.2), 3035: (10, 52), 3857: (13.4, 52.5),
    2263: (-73.9, 40.7), 4267: (-79, 35.5), 26717: (-80, 35), 5070: (-96, 40), 3078: (-85, 44),
    28356: (153, -27.5), 2193: (174.8, -41.3), 27200: (174.8, -41.3), 2048: (18.4, -33.9),
    29903: (-6.3, 53.3), 3413: (-45, 72), 3031: (160, -78), 3395: (10, 50), 3375: (101.7, 3.1),
    30169: (139.7, 35.7), 21037: (36.8, -1.3), 29193: (-46.6, -23.5), 2039: (34.8, 32.1),
}

points = []
for code, place in PLACES.items():
    crs = CRS(code)
    points.append({
        "code": f"EPSG:{code}",
        "lonLat": place,
        "position": Transformer.from_crs(4326, crs, always_xy=True).transform(*place),
        "esri": crs.to_wkt("WKT1_ESRI"),
        "wkt2": crs.to_wkt("WKT2_2019"),
        "projjson": crs.to_json_dict(),
    })
print(json.dumps(points))
