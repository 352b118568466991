from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from common.context_processors import get_agency_context


def send_styled_email(*, recipient: str, subject: str, body: str, action_label: str = "", action_url: str = "") -> None:
    """Send plain-text `body` as text and HTML, with an optional button. Raises OSError if SMTP fails."""
    subject = " ".join(subject.split())
    context = {"title": subject, "body": body, "action_label": action_label, "action_url": action_url}
    full_context = {**context, **get_agency_context()}
    text = render_to_string("common/email.txt", full_context)
    message = EmailMultiAlternatives(subject, text, to=[recipient], reply_to=[settings.AGENCY_EMAIL])
    message.attach_alternative(render_to_string("common/email.html", full_context), "text/html")
    message.send()
