"""Raster clip, reclassify and the spectral indices."""

from collections.abc import Callable
from pathlib import Path
from typing import Any

import numpy as np
import rasterio
import rasterio.mask
from rasterio.enums import ColorInterp

from gismap_engine import params
from gismap_engine.report import ToolError, progress
from gismap_engine.tools.features import has_shape, read_features

OUTPUT = Path("output.tif")


def open_raster(*bands: int) -> Any:
    # GDAL goes by content, and some of its formats point to other files or addresses.
    try:
        source = rasterio.open("raster", driver="GTiff")
    except rasterio.RasterioIOError:
        raise ToolError("The input raster is not a GeoTIFF") from None
    if max(bands, default=1) > source.count:
        raise ToolError(f"The raster has no band {max(bands)}")
    return source


def create_raster(source: Any, **changes: Any) -> Any:
    grid = {key: source.profile[key] for key in ("width", "height", "crs", "transform")}
    layout = {"driver": "GTiff", "tiled": True, "compress": "deflate", "count": 1}
    return rasterio.open(OUTPUT, "w", **grid | layout | changes)


def read_cells(source: Any, bands: Any, window: Any = None) -> Any:
    """After each band's scale and offset, with NaN for nodata."""
    cells = source.read(bands, window=window, masked=True)
    at = np.subtract(bands, 1)[..., None, None]
    scales, offsets = np.take(source.scales, at), np.take(source.offsets, at)
    return cells.astype("float64").filled(np.nan) * scales + offsets


def map_cells(bands: list[int], compute: Callable[..., Any]) -> Path:
    with (
        open_raster(*bands) as source,
        create_raster(source, dtype="float32", nodata=np.nan) as output,
    ):
        for _, window in output.block_windows():
            cells = compute(*read_cells(source, bands, window))
            output.write(cells.astype("float32"), 1, window=window)
            progress(window.row_off / source.height)
    return OUTPUT


def normalized_difference(first: Any, second: Any) -> Any:
    total = first + second
    return (first - second) / np.where(total == 0, np.nan, total)


def ndvi(given: params.Ndvi) -> Path:
    return map_cells([given.nir, given.red], normalized_difference)


def ndwi(given: params.Ndwi) -> Path:
    return map_cells([given.green, given.nir], normalized_difference)


def reclassify(given: params.Reclassify) -> Path:
    def classes(cells: Any) -> Any:
        matches = [
            (cells >= (-np.inf if each.low is None else each.low))
            & (cells < (np.inf if each.high is None else each.high))
            for each in given.ranges
        ]
        return np.select(matches, [each.value for each in given.ranges], np.nan)

    return map_cells([given.band], classes)


def clip(_: params.RasterClip) -> Path:
    mask = read_features("mask").shapes
    with open_raster() as source:
        shapes = mask[has_shape(mask)].to_crs(source.crs)
        try:
            cells, transform = rasterio.mask.mask(
                source, shapes, crop=True, filled=False
            )
        except ValueError:
            raise ToolError("The mask does not cover any of the raster") from None
        count, height, width = cells.shape
        size = {"count": count, "height": height, "width": width}
        kind = {"dtype": cells.dtype, "nodata": source.nodata}
        with create_raster(source, **size, **kind, transform=transform) as output:
            output.colorinterp = source.colorinterp
            output.descriptions = source.descriptions
            output.scales, output.offsets = source.scales, source.offsets
            if source.colorinterp[0] == ColorInterp.palette:
                output.write_colormap(1, source.colormap(1))
            output.write(cells.filled(source.nodata or 0))
            if source.nodata is None:
                output.write_mask(~np.ma.getmaskarray(cells).all(axis=0))
    return OUTPUT
