from collections.abc import Callable
from typing import Any, Self
from uuid import uuid4

from geopandas import GeoDataFrame

from .encoding import encode, geometry_family
from .page import part
from .style import check_style


class Layer:
    """The features as they were when added. `Map.add` makes one."""

    def __init__(
        self,
        frame: GeoDataFrame,
        name: str,
        style: dict[str, object],
        on_change: Callable[[], None],
    ) -> None:
        self.name = name
        self._id = uuid4().hex
        self._family = geometry_family(frame)
        self._fields, features = encode(frame)
        self._style = check_style(style, self._family, self._fields)
        self._on_change = on_change
        self.part = part(self._id, features)

    def __repr__(self) -> str:
        return f"<Layer {self.name!r}>"

    def set_style(self, **style: object) -> Self:
        """Replaces the whole style. It takes the same options as `Map.add`."""
        self._style = check_style(style, self._family, self._fields)
        self._on_change()
        return self

    def describe(self) -> dict[str, Any]:
        """The layer's entry in the page's document."""
        return {
            "id": self._id,
            "name": self.name,
            "geometryFamily": self._family,
            "fields": self._fields,
            "style": self._style,
        }
