"""Reads what Django's file-based mail backend has written."""

import email
import email.policy
from email.message import EmailMessage
from pathlib import Path

from django.conf import settings

MESSAGE_TERMINATOR = b"-" * 79 + b"\n"


def get_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body(preferencelist=(subtype,))
    return part.get_content() if part else ""


def list_emails(*, recipient: str) -> list[dict[str, str]]:
    """Return the emails to recipient, oldest first. A message that is still being written is left out."""
    paths = sorted(Path(settings.EMAIL_FILE_PATH).iterdir(), key=lambda path: path.stat().st_mtime)
    sources = [source for path in paths for source in path.read_bytes().split(MESSAGE_TERMINATOR)[:-1]]
    messages = [email.message_from_bytes(source, policy=email.policy.default) for source in sources]
    return [
        {"subject": message["Subject"], "text": get_body(message, "plain"), "html": get_body(message, "html")}
        for message in messages
        if message["To"] == recipient
    ]
