from datetime import datetime

from django.utils import timezone

from accounts.models import OperatorProfile, User
from common.errors import ConflictError


def request_deletion(user: User) -> datetime:
    """Flag the profile and return the time of the first request, which a repeat does not move."""
    profiles = OperatorProfile.objects.filter(user=user)
    profiles.filter(deletion_requested_at=None).update(deletion_requested_at=timezone.now())
    requested_at = profiles.values_list("deletion_requested_at", flat=True).first()
    if requested_at is None:
        raise ConflictError("Set up your profile first, or email the agency.", code="profile_required")
    return requested_at
