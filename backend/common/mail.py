import logging
from smtplib import SMTPDataError, SMTPRecipientsRefused

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from common.context_processors import get_agency_context

logger = logging.getLogger(__name__)

MIN_PERMANENT_SMTP_CODE = 500


def send_styled_email(*, recipient: str, subject: str, body: str, action_label: str = "", action_url: str = "") -> bool:
    """Send plain-text `body` as text and HTML, with an optional button.

    Returns False if SMTP deferred this message, so that the caller keeps it for a retry, and True if it was sent or
    can never be sent. Raises OSError if SMTP is unreachable.
    """
    subject = " ".join(subject.split())
    context = {
        "title": subject,
        "body": body,
        "action_label": action_label,
        "action_url": action_url,
        **get_agency_context(),
    }
    text = render_to_string("common/email.txt", context)
    message = EmailMultiAlternatives(subject, text, to=[recipient], reply_to=[settings.AGENCY_EMAIL])
    message.attach_alternative(render_to_string("common/email.html", context), "text/html")
    try:
        message.send()
    except SMTPRecipientsRefused as error:
        smtp_code = min(code for code, _ in error.recipients.values())
    except SMTPDataError as error:
        smtp_code = error.smtp_code
    except ValueError as error:
        # Django's validator accepts some addresses that it cannot encode, and no retry would change that.
        logger.warning("The email %r cannot be encoded: %s", subject, type(error).__name__)
        return True
    else:
        return True
    logger.warning("SMTP refused the email %r with code %s", subject, smtp_code)
    return smtp_code >= MIN_PERMANENT_SMTP_CODE
