import math
from os import PathLike
from pathlib import Path

import anywidget
import traitlets

from .layer import Layer
from .page import STATIC, empty_page, json_part
from .reading import Data, read_features

_LARGEST_PAGE_MB = 50
_CAMERA_RANGES = {
    "lon": (-180, 180),
    "lat": (-90, 90),
    "zoom": (0, 22),
    "pitch": (0, 85),
}


class Map(anywidget.AnyWidget):
    """A map that draws from the notebook's own data, with no network."""

    _esm = STATIC / "widget.js"
    _page = traitlets.Unicode().tag(sync=True)
    _data = traitlets.Unicode().tag(sync=True)
    _document = traitlets.Unicode().tag(sync=True)

    #: In pixels.
    height = traitlets.Int(min=100).tag(sync=True)
    #: Where the map last came to rest, as `set_camera` takes it. None until it has.
    camera = traitlets.Dict(default_value=None, allow_none=True, read_only=True).tag(
        sync=True
    )

    def __init__(
        self, *, title: str = "Map", height: int = 480, basemap: bool = True
    ) -> None:
        super().__init__(height=height, _page=empty_page(with_basemap=basemap))
        self._title = str(title)
        self._basemap = "world" if basemap else "none"
        self._layers: list[Layer] = []
        self._frames_layers = True
        self._drawings = 0
        self._redraw()

    def __repr__(self) -> str:
        # The default one would put the whole page into the notebook's file.
        return f"<Map {self._title!r} of {self._layers}>"

    @property
    def layers(self) -> tuple[Layer, ...]:
        """Bottom first."""
        return tuple(self._layers)

    def add(
        self,
        data: Data,
        name: str | None = None,
        *,
        layer: str | None = None,
        **style: object,
    ) -> Layer:
        """Puts a GeoDataFrame, GeoJSON or a vector file on top.

        `layer` chooses one of a file's several. Until `set_camera` is called, the map
        frames all layers after each one that is added.
        """
        frame, own_name = read_features(data, layer)
        name = name or own_name or f"Layer {len(self._layers) + 1}"
        added = Layer(frame, str(name), style, self._redraw)
        size_mb = (len(self._page) + len(self._data) + len(added.part)) / 1e6
        if size_mb > _LARGEST_PAGE_MB:
            raise ValueError(
                f"With {name!r} the map would be {size_mb:.0f} MB, and the limit is "
                f"{_LARGEST_PAGE_MB} MB. Simplify it, or drop rows or columns."
            )
        self._layers.append(added)
        if self._frames_layers:
            self.set_trait("camera", None)
        self._redraw()
        return added

    def remove(self, layer: Layer) -> None:
        self._layers.remove(layer)
        self._redraw()

    def set_camera(
        self, lon: float, lat: float, zoom: float, pitch: float = 0, bearing: float = 0
    ) -> None:
        """Angles are in degrees, and `bearing` runs clockwise from north."""
        camera = {"lon": lon, "lat": lat, "zoom": zoom, "pitch": pitch}
        for name, (least, most) in _CAMERA_RANGES.items():
            if not least <= camera[name] <= most:
                raise ValueError(f"{name} must lie between {least} and {most}.")
        if not math.isfinite(bearing):
            raise ValueError("bearing must be a number.")
        camera["bearing"] = bearing % 360
        self._frames_layers = False
        self.set_trait("camera", {name: float(at) for name, at in camera.items()})
        self._redraw()

    def save_html(self, path: str | PathLike[str]) -> None:
        """Writes one file that opens with no network. The map need not be on show."""
        page = self._page + self._data + self._document_part()
        # Bytes, since the page's policy holds a hash that other line ends would break.
        Path(path).write_bytes(page.encode())

    def _document_part(self) -> str:
        return json_part(
            "document",
            {
                "title": self._title,
                "basemap": self._basemap,
                "camera": self.camera,
                "layers": [layer.describe() for layer in self._layers],
            },
        )

    def _redraw(self) -> None:
        # The count makes an equal document a change, as when a camera is set again.
        self._drawings += 1
        with self.hold_sync():
            self._data = "".join(layer.part for layer in self._layers)
            self._document = f"{self._document_part()}<!-- {self._drawings} -->"
