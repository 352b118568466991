"""The text of the account emails. Links are built at send time, so no token is stored or queued."""

from dataclasses import dataclass

from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.db import transaction
from django.urls import reverse
from django.utils.encoding import force_bytes
from django.utils.http import urlsafe_base64_encode

from accounts.models import PendingAccountEmail, User
from accounts.tokens import verification_token_generator
from common.mail import send_styled_email

Kind = PendingAccountEmail.Kind


@dataclass(frozen=True)
class EmailText:
    subject: str
    body: str
    action_label: str


EMAIL_TEXTS: dict[str, EmailText] = {
    Kind.VERIFICATION: EmailText(
        "Confirm your email",
        "Confirm this address to finish creating your Tsela account. The link works for 24 hours.\n\n"
        "If you did not create an account, ignore this email.",
        "Confirm my email",
    ),
    Kind.ALREADY_REGISTERED: EmailText(
        "You already have an account",
        "This address was used to sign up for Tsela, but it already has an account. Sign in from the app, or choose "
        "a new password if you have forgotten yours. The link works for 24 hours.\n\n"
        "If this was not you, ignore this email. Nothing has changed.",
        "Choose a new password",
    ),
    Kind.PASSWORD_RESET: EmailText(
        "Reset your password",
        "Choose a new password for your Tsela account. This signs you out on all your phones. "
        "The link works once, for 24 hours.\n\n"
        "If you did not ask for this, ignore this email. Your password stays the same.",
        "Choose a new password",
    ),
    Kind.INVITATION: EmailText(
        "Your reviewer account is ready",
        "An administrator has created a Tsela reviewer account for you. Choose a password, then sign in from the "
        "app. The link works once, for 24 hours. After that, use “Forgot your password?” on the sign-in page.",
        "Choose a password",
    ),
}


@transaction.atomic
def send_pending_email(pending_email_id: int) -> None:
    """Send the email and delete its row. If SMTP fails, the row stays for the next attempt."""
    rows = PendingAccountEmail.objects.select_related("user").select_for_update(skip_locked=True, of=["self"])
    pending_email = rows.filter(id=pending_email_id).first()
    if pending_email is None:
        return
    text = EMAIL_TEXTS[pending_email.kind]
    is_finished = send_styled_email(
        recipient=pending_email.user.email,
        subject=text.subject,
        body=text.body,
        action_label=text.action_label,
        action_url=_build_action_url(pending_email.user, pending_email.kind),
    )
    if is_finished:
        pending_email.delete()


def _build_action_url(user: User, kind: str) -> str:
    if kind == Kind.VERIFICATION:
        path = reverse("verify_email", args=[user.pk, verification_token_generator.make_token(user)])
    else:
        encoded_id = urlsafe_base64_encode(force_bytes(user.pk))
        path = reverse("password_reset_confirm", args=[encoded_id, default_token_generator.make_token(user)])
    return f"{settings.PUBLIC_BASE_URL}{path}"
