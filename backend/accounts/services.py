"""Sign-up, verification, password reset and the profile. No function reveals whether an address has an account."""

from typing import Any
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from accounts.lockout import clear_lockout
from accounts.models import OperatorProfile, PendingAccountEmail, Role, User, hash_secret
from accounts.sessions import end_all_sessions
from accounts.tasks import send_account_email
from accounts.tokens import verification_token_generator
from common.errors import ConflictError
from common.tasks import enqueue_on_commit
from common.throttling import consume_rate_limit

Kind = PendingAccountEmail.Kind


def lock_user(user: User) -> User:
    """Lock the row until the caller's transaction ends, and return its current state. Precedes every other row lock.

    The lock serializes one operator's inserts, so that counts and uniqueness checks hold.
    """
    return User.objects.select_for_update(no_key=True).get(pk=user.pk)


def queue_account_email(user: User, kind: str) -> bool:
    """Queue an email and return True, unless the recipient has reached the rate limit that protects their mailbox."""
    if not consume_rate_limit("email_recipient", user.email):
        return False
    pending_email = PendingAccountEmail.objects.create(user=user, kind=kind)
    enqueue_on_commit(send_account_email, pending_email.id)
    return True


def sign_up_operator(email: str, password: str) -> str:
    """Create or update the unverified account. Returns a fingerprint that identifies this sign-up's password."""
    # Hashing comes first, so that the response takes as long for a known address as for a new one.
    password_hash = make_password(password)
    with transaction.atomic():
        defaults = {"role": Role.OPERATOR, "password": password_hash}
        user, _ = User.objects.select_for_update().get_or_create(email=email, defaults=defaults)
        if user.is_active:
            _queue_sign_up_email(user, password_hash)
    return hash_secret(password_hash)


def _queue_sign_up_email(user: User, password_hash: str) -> None:
    if user.is_email_verified or not user.is_operator:
        queue_account_email(user, Kind.ALREADY_REGISTERED)
    elif queue_account_email(user, Kind.VERIFICATION):
        # The latest sign-up replaces the password, so that nobody can reserve an address that they cannot verify.
        User.objects.filter(id=user.id).update(password=password_hash, created_at=timezone.now())


def resend_verification_email(email: str) -> None:
    if user := User.objects.filter(email=email, is_active=True, is_email_verified=False).first():
        queue_account_email(user, Kind.VERIFICATION)


def find_user_by_verification_link(user_id: UUID, token: str) -> User | None:
    user = User.objects.filter(id=user_id, is_active=True).first()
    return user if verification_token_generator.check_token(user, token) else None


def is_latest_sign_up(user: User, fingerprint: str) -> bool:
    return constant_time_compare(fingerprint, hash_secret(user.password))


def verify_email(user: User) -> None:
    """Mark the address as verified, unless a later sign-up has replaced the password since `user` was read."""
    User.objects.filter(id=user.id, password=user.password).update(is_email_verified=True)
    clear_lockout(user.email)


def request_password_reset(email: str) -> None:
    if user := User.objects.filter(email=email, is_active=True).first():
        queue_account_email(user, Kind.PASSWORD_RESET)


def complete_password_reset(user: User) -> None:
    """Run after the new password is saved. The emailed link has also proved that the address is the user's."""
    User.objects.filter(id=user.id).update(is_email_verified=True)
    clear_lockout(user.email)
    end_all_sessions(user)


def invite_reviewer(user: User) -> None:
    """Save the new `user` as a reviewer without a password, and email a link to choose one."""
    user.role = Role.REVIEWER
    user.is_email_verified = True
    user.set_unusable_password()
    user.save()
    queue_account_email(user, Kind.INVITATION)


@transaction.atomic
def save_profile(user: User, fields: dict[str, Any]) -> OperatorProfile:
    # A request that was authenticated just before the account's data was cleared must not restore it.
    if not lock_user(user).is_active:
        raise ConflictError("This account is closed.", code="account_closed")
    profile, _ = OperatorProfile.objects.update_or_create(user=user, defaults=fields)
    return profile
