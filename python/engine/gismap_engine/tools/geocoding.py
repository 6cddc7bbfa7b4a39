"""Addresses to points, through the geocoder that the server's own environment names."""

import os
import time
from pathlib import Path
from typing import Any, NamedTuple
from urllib.parse import quote

import geopandas as gpd
import httpx
import shapely

from gismap_engine import params
from gismap_engine.report import ToolError, progress
from gismap_engine.tools.features import Column, read_features, write_features
from gismap_engine.tools.globe import WGS84

MAX_ADDRESSES = 10_000
FAILURES_IN_A_ROW = 5
NAME_KEYS = ("display_name", "label", "formatted", "place_name", "name")


class Result(NamedTuple):
    point: Any = None
    name: str | None = None
    failure: str | None = None


def read_place(answer: Any, address: str) -> Result:
    """The first of a GeoJSON or Nominatim-shaped answer."""
    places = answer if isinstance(answer, list) else answer["features"]
    if not places:
        return Result(failure="Not found")
    place = places[0] | (places[0].get("properties") or {})
    lon, lat = (
        (place["lon"], place["lat"])
        if "lon" in place
        else place["geometry"]["coordinates"][:2]
    )
    name = next((str(place[key]) for key in NAME_KEYS if place.get(key)), address)
    return Result(shapely.Point(float(lon), float(lat)), name)


def look_up(client: httpx.Client, endpoint: str, address: str) -> Result:
    """Its messages never hold the endpoint, which may have a key in it."""
    try:
        response = client.get(endpoint.replace("{query}", quote(address, safe="")))
    except httpx.HTTPError:
        raise ToolError("Geocoder unreachable") from None
    if response.status_code in (401, 403):
        raise ToolError("Geocoder key rejected")
    if not response.is_success:
        raise ToolError(f"The geocoder answered {response.status_code}")
    try:
        return read_place(response.json(), address)
    except (LookupError, TypeError, ValueError):
        raise ToolError("The geocoder's answer was not understood") from None


def look_up_all(addresses: list[str], per_second: float) -> dict[str, Result]:
    endpoint = os.environ.get("GISMAP_GEOCODER_URL", "")
    if "{query}" not in endpoint:
        raise ToolError("Start the engine with a GISMAP_GEOCODER_URL that has {query}")
    if len(addresses) > MAX_ADDRESSES:
        raise ToolError(f"A run takes at most {MAX_ADDRESSES:,} different addresses")

    results, failures, next_turn = {}, 0, 0.0
    with httpx.Client(timeout=10, headers={"User-Agent": "GIS Map"}) as client:
        for done, address in enumerate(addresses, 1):
            time.sleep(max(0, next_turn - time.monotonic()))
            next_turn = time.monotonic() + 1 / per_second
            try:
                results[address], failures = look_up(client, endpoint, address), 0
            except ToolError as error:
                results[address], failures = Result(failure=str(error)), failures + 1
                if failures == FAILURES_IN_A_ROW:
                    skipped = Result(failure=f"Not tried: {error}")
                    results |= dict.fromkeys(addresses[done:], skipped)
                    break
            progress(done / len(addresses))
    if not any(result.point for result in results.values()):
        raise ToolError(results[addresses[-1]].failure if addresses else "No address")
    return results


def geocode(given: params.Geocode) -> Path:
    layer = read_features("layer")
    addresses = [
        "" if value is None else str(value).strip()
        for value in layer.column(given.field).values
    ]
    results = look_up_all([*filter(None, dict.fromkeys(addresses))], given.per_second)
    rows = [results.get(address, Result(failure="No address")) for address in addresses]
    return write_features(
        gpd.GeoSeries([row.point for row in rows], crs=WGS84),
        [
            *layer.columns,
            Column("geocode_match", "TEXT", [row.name for row in rows]),
            Column("geocode_error", "TEXT", [row.failure for row in rows]),
        ],
    )
