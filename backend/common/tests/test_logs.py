import logging

import pytest

from common.logs import RedactingFormatter


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("Not Found: /check/abc123", "Not Found: /check/[redacted]"),
        ('"GET /auth/verify/1/abc HTTP/1.1"', '"GET /auth/verify/[redacted] HTTP/1.1"'),
        ("GET /api/applications?search=Karoo 200", "GET /api/applications?[redacted] 200"),
        ("failed\nDETAIL:  Failing row contains (Thandi)", "failed\nDETAIL: [redacted]"),
        ("refused thandi@example.test today", "refused [redacted] today"),
    ],
)
def test_log_record_is_redacted(message, expected):
    assert RedactingFormatter().format(logging.makeLogRecord({"msg": message})) == expected
