import base64

import pytest


@pytest.mark.parametrize("decoded_cursor", ["p=yesterday", "o=many", "p=%00", "p=99999-01-01"])
def test_malformed_cursor_is_refused(operator_client, decoded_cursor):
    response = operator_client.get("/api/notifications", {"cursor": base64.b64encode(decoded_cursor.encode())})

    assert set(response.json()["fieldErrors"]) == {"cursor"}
