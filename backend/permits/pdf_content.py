from typing import NamedTuple


class PageContent(NamedTuple):
    """The text of a permit's PDF."""

    number: str
    agency_name: str
    final_status: str | None
    public_check_url: str
    rows: list[dict[str, str]]
    created_at: str
