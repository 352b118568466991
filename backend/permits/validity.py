from datetime import date
from enum import StrEnum

from permits.models import PermitStatus


class Validity(StrEnum):
    VALID = "valid"
    NOT_YET_VALID = "not_yet_valid"
    EXPIRED = "expired"
    REVOKED = "revoked"


def get_permit_validity(*, status: str, valid_from: date, valid_to: date, current_date: date) -> Validity:
    """Derive what a permit shows. The dates decide, because status lags until the nightly job has run."""
    if status == PermitStatus.REVOKED:
        return Validity.REVOKED
    if current_date > valid_to:
        return Validity.EXPIRED
    if current_date < valid_from:
        return Validity.NOT_YET_VALID
    return Validity.VALID
