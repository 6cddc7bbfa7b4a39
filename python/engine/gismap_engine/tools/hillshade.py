"""Horn's shaded relief, with each row's cells measured on the ground.

`gdaldem hillshade` takes one cell size for the whole raster, which is wrong in degrees
and in Web Mercator.
"""

from pathlib import Path
from typing import Any

import numpy as np
from pyproj import Transformer
from rasterio.windows import Window

from gismap_engine import params
from gismap_engine.report import progress
from gismap_engine.tools.globe import WGS84, distances_m
from gismap_engine.tools.raster import OUTPUT, create_raster, open_raster, read_cells

ROWS_AT_ONCE = 256


def cell_sizes_m(source: Any) -> tuple[Any, Any]:
    """By row: the metres east of one column, and north of one row."""
    to_degrees = Transformer.from_crs(source.crs, WGS84, always_xy=True)
    rows = np.arange(source.height) + 0.5
    columns = np.full_like(rows, source.width / 2)

    def place(across: float, down: float) -> Any:
        x, y = source.transform @ (columns + across, rows + down)
        return np.column_stack(to_degrees.transform(x, y))

    widths = distances_m(place(-0.5, 0), place(0.5, 0)) * np.sign(source.transform.a)
    heights = distances_m(place(0, -0.5), place(0, 0.5)) * np.sign(source.transform.e)
    return widths[:, None], heights[:, None]


def read_with_border(source: Any, band: int, top: int, bottom: int) -> Any:
    """With one more cell all round. Past the raster's edge, the slope carries on."""
    first, last = max(top - 1, 0), min(bottom + 1, source.height)
    cells = read_cells(source, band, Window(0, first, source.width, last - first))
    missing = (first - (top - 1), bottom + 1 - last)
    return np.pad(cells, (missing, (1, 1)), mode="reflect", reflect_type="odd")


def shade(cells: Any, widths: Any, heights: Any, given: params.Hillshade) -> Any:
    centre = cells[1:-1, 1:-1]
    row_count, column_count = centre.shape

    def beside(across: int, down: int) -> Any:
        other = cells[1 + down :, 1 + across :][:row_count, :column_count]
        return np.where(np.isnan(other), centre, other)

    weights = {-1: 1, 0: 2, 1: 1}.items()
    east = sum(w * (beside(1, at) - beside(-1, at)) for at, w in weights) / widths
    north = sum(w * (beside(at, 1) - beside(at, -1)) for at, w in weights) / heights
    east, north = east * given.z_factor / 8, north * given.z_factor / 8

    azimuth, altitude = np.radians([given.azimuth, given.altitude])
    rise_to_sun = east * np.sin(azimuth) + north * np.cos(azimuth)
    light = np.sin(altitude) - np.cos(altitude) * rise_to_sun
    light /= np.sqrt(1 + east**2 + north**2)
    return np.where(np.isnan(centre), 0, np.round(1 + 254 * light.clip(0)))


def hillshade(given: params.Hillshade) -> Path:
    with (
        open_raster(given.band) as source,
        create_raster(source, dtype="uint8", nodata=0) as output,
    ):
        widths, heights = cell_sizes_m(source)
        for top in range(0, source.height, ROWS_AT_ONCE):
            bottom = min(top + ROWS_AT_ONCE, source.height)
            cells = read_with_border(source, given.band, top, bottom)
            shades = shade(cells, widths[top:bottom], heights[top:bottom], given)
            window = Window(0, top, source.width, bottom - top)
            output.write(shades.astype("uint8"), 1, window=window)
            progress(bottom / source.height)
    return OUTPUT
