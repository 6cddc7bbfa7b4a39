"""GIS Map's viewer as a Jupyter widget that needs no network."""

from .layer import Layer
from .map import Map

__all__ = ["Layer", "Map"]
