"""Prints what PROJ's database says of every horizontal EPSG and ESRI CRS, as JSON."""

import json
import math
import re
import sqlite3
import sys
import warnings

import pyproj
from pyproj import CRS, Transformer
from pyproj.transformer import TransformerGroup

warnings.simplefilter("ignore")
database = sqlite3.connect(f"{pyproj.datadir.get_data_dir()}/proj.db")
HELMERT = ("x", "y", "z", "rx", "ry", "rz", "s")
DATUM_TERMS = r" ?\+(datum|ellps|a|b|rf|R|pm|towgs84|nadgrids|no_defs|type)\b(=\S+)?"


def helmert_of(step):
    """One pipeline step as position-vector parameters about the Earth's centre."""
    terms = dict(re.findall(r"(\w+)=(\S+)", step))
    x, y, z, rx, ry, rz, s = (float(terms.get(name, 0)) for name in HELMERT)
    if terms.get("convention") == "coordinate_frame":
        rx, ry, rz = -rx, -ry, -rz
    px, py, pz = (float(terms.get(name, 0)) for name in ("px", "py", "pz"))
    ax, ay, az = (math.radians(angle / 3600) for angle in (rx, ry, rz))
    x -= s * 1e-6 * px - az * py + ay * pz
    y -= az * px + s * 1e-6 * py - ax * pz
    z -= -ay * px + ax * py + s * 1e-6 * pz
    sign = -1 if re.search(r"\binv\b", step) else 1
    return [sign * value for value in (x, y, z, rx, ry, rz, s)]


def shifts_of(geographic):
    """Every way to WGS 84 that needs no grid. Chained shifts are small, so they add up."""
    for way in TransformerGroup(geographic, 4326).transformers:
        if "Ballpark" in way.description:
            continue
        if re.search(r"grid|geogoffset|horner|tinshift|deformation|affine", way.definition):
            continue
        steps = [s for s in way.definition.split(" step ") if re.search("helmert|molobadekas", s)]
        total = [round(sum(column), 6) for column in zip([0] * 7, *map(helmert_of, steps))]
        yield {
            "towgs84": ",".join(f"{v + 0:.10g}" for v in (total if any(total[3:]) else total[:3])),
            "accuracy": way.accuracy if way.accuracy >= 0 else 999,
            "area": list(way.area_of_use.bounds) if way.area_of_use else [-180, -90, 180, 90],
        }


def datum_of(geographic):
    wkt = geographic.to_wkt("WKT1_GDAL")
    names = {geographic.name, geographic.datum.name}
    for text in (wkt, geographic.to_wkt("WKT1_ESRI")):
        names.update(re.findall(r'(?:DATUM|GEOGCS)\["([^"]+)"', text))
    ellipsoid, meridian = geographic.ellipsoid, geographic.prime_meridian
    shape = f"+a={ellipsoid.semi_major_metre:.12g} "
    flattening = ellipsoid.inverse_flattening
    shape += f"+rf={flattening:.12g}" if flattening else f"+b={ellipsoid.semi_major_metre:.12g}"
    if meridian.longitude:
        shape += f" +pm={math.degrees(meridian.longitude * meridian.unit_conversion_factor):.12g}"
    return {"names": sorted(names), "wkt": wkt, "shape": shape, "shifts": list(shifts_of(geographic))}


def check_point(crs, area):
    """A place off the centre of the area, in the CRS and in degrees on its own datum."""
    west, south, east, north = area
    lon = (west + ((east - west) % 360 or 360) * 0.6 + 180) % 360 - 180
    lat = south + (north - south) * 0.6
    ellipsoid = crs.ellipsoid
    degrees = f"+proj=longlat +a={ellipsoid.semi_major_metre} +b={ellipsoid.semi_minor_metre}"
    x, y = Transformer.from_crs(CRS(degrees), crs, always_xy=True).transform(lon, lat, errcheck=True)
    return [x, y, lon, lat]


datums, systems, compounds = {}, [], {}
for authority, code, kind, deprecated in database.execute(
    """SELECT auth_name, code, type, deprecated FROM crs_view
       WHERE auth_name IN ('EPSG', 'ESRI') AND type IN ('geographic 2D', 'geographic 3D', 'projected')
       ORDER BY auth_name, CAST(code AS INTEGER)"""
).fetchall():
    try:
        crs = CRS(f"{authority}:{code}")
        if kind == "geographic 3D":
            compounds[f"{authority}:{code}"] = ":".join(crs.to_2d().to_authority())
            continue
        if abs(crs.ellipsoid.semi_major_metre - 6378137) > 30000:
            continue
        geographic = crs.geodetic_crs
        key = geographic.to_wkt("WKT1_GDAL")
        if key not in datums:
            datums[key] = datum_of(geographic)
        area = list(crs.area_of_use.bounds)
        proj = crs.to_proj4()
        systems.append({
            "code": f"{authority}:{code}",
            "name": crs.name,
            "deprecated": bool(deprecated),
            "datum": list(datums).index(key),
            "area": area,
            "projection": proj if "@null" in proj else re.sub(DATUM_TERMS, "", proj),
            "wkt": crs.to_wkt("WKT1_GDAL"),
            "esri": crs.to_wkt("WKT1_ESRI"),
            "check": check_point(crs, area),
        })
    except (pyproj.exceptions.ProjError, AttributeError, TypeError):
        print(f"{authority}:{code} has no WKT 1 or PROJ string", file=sys.stderr)

for row in database.execute(
    "SELECT auth_name, code, horiz_crs_auth_name, horiz_crs_code FROM compound_crs WHERE auth_name = 'EPSG'"
):
    compounds[f"{row[0]}:{row[1]}"] = f"{row[2]}:{row[3]}"

json.dump(
    {"version": pyproj.proj_version_str, "datums": list(datums.values()), "systems": systems, "compounds": compounds},
    sys.stdout,
)
