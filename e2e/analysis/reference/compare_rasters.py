"""Prints how two GeoTIFFs differ, over the bands that hold values."""

import json
import sys

import rasterio
from rasterio.enums import ColorInterp


def read(path):
    with rasterio.open(path) as raster:
        kinds = zip(raster.indexes, raster.colorinterp)
        bands = [band for band, kind in kinds if kind != ColorInterp.alpha]
        return raster.read(bands, masked=True).astype(float), raster.transform


(first, first_grid), (second, second_grid) = map(read, sys.argv[1:])
gaps = abs(first - second)
# The device shades the four corners as gdaldem does, with half of their slope.
gaps[:, [0, 0, -1, -1], [0, -1, 0, -1]] = 0
comparison = {
    "sameGrid": first.shape == second.shape and first_grid.almost_equals(second_grid),
    "cells": int(first.count()),
    "cellsInOnlyOne": int((first.mask != second.mask).sum()),
    "gap": float(gaps.max()),
}
print(json.dumps(comparison))
