from datetime import date, timedelta
from typing import Self

from django.db import models
from django.utils import timezone

from accounts.models import OperatorProfile

CLEARING_DEADLINE = timedelta(days=30)


class DeletionRequestQuerySet(models.QuerySet["DeletionRequest"]):
    def filter_pending(self) -> Self:
        return self.filter(deletion_requested_at__isnull=False, cleared_at=None)

    def filter_due_by(self, due_date: date) -> Self:
        return self.filter_pending().filter(deletion_requested_at__date__lte=due_date - CLEARING_DEADLINE)


class DeletionRequest(OperatorProfile):
    """The admin's view of a profile whose owner has asked for deletion."""

    objects = DeletionRequestQuerySet.as_manager()  # type: ignore[misc]

    class Meta:
        proxy = True

    def __str__(self) -> str:
        # The admin log stores this text, so it holds no personal field.
        return f"Deletion request of account {self.user_id}"

    @property
    def due_date(self) -> date:
        return timezone.localdate(self.deletion_requested_at) + CLEARING_DEADLINE
