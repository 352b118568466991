import logging
import re

REDACTIONS = [
    # Paths that hold a permit's verify code or an emailed token.
    (re.compile(r"(/check/|/auth/verify/|/auth/reset/)[^\s\"']+"), r"\1[redacted]"),
    # Query strings hold sign-in codes, search terms and link signatures.
    (re.compile(r"\?[\w%.-]+=[^\s\"']*"), "?[redacted]"),
    # PostgreSQL quotes the offending row or key in this line of an error.
    (re.compile(r"(DETAIL: ).*"), r"\1[redacted]"),
    (re.compile(r"[\w.+%-]{1,64}@[\w-]+(\.[\w-]+)+"), "[redacted]"),
]


class RedactingFormatter(logging.Formatter):
    """Removes secrets and personal data from a record's message and traceback."""

    def format(self, record: logging.LogRecord) -> str:
        text = super().format(record)
        for pattern, replacement in REDACTIONS:
            text = pattern.sub(replacement, text)
        return text
