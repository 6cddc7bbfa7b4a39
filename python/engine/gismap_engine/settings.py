"""How the server is set up. No request can change any of it."""

from dataclasses import dataclass

APP_ORIGIN = "http://127.0.0.1:4326"


@dataclass(frozen=True)
class Settings:
    user: str
    password: str
    origins: tuple[str, ...] = (APP_ORIGIN,)
    max_input_bytes: int = 2_000_000_000
    # The databases behind the SQL route, as addresses with their credentials.
    postgis: str | None = None
    trino: str | None = None
