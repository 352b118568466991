from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser


class JSONObjectParser(JSONParser):
    """Accepts only a JSON object, so that `request.data` is always a dictionary."""

    def parse(self, stream: IO[Any], media_type: str | None = None, parser_context: Any = None) -> dict[str, Any]:
        try:
            data = super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise ParseError("The request body is nested too deeply.") from error
        if not isinstance(data, dict):
            raise ParseError("The request body must be a JSON object.")
        return data
