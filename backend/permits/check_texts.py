"""The translatable results and labels of the public check."""

from typing import TYPE_CHECKING, NamedTuple

from django.utils.translation import gettext_lazy as _

from catalog.models import PermitType
from permits.validity import Validity

if TYPE_CHECKING:
    from django.utils.functional import _StrPromise as StrPromise

# SVG path data, on a 24 x 24 grid.
CHECK_ICON = "M7 12.5l3.5 3.5L17 8.5"
CROSS_ICON = "M8.5 8.5l7 7m0-7l-7 7"
BARRED_ICON = "M6.5 12h11"
CLOCK_ICON = "M12 6.5V12l3.5 2.5"
WARNING_ICON = "M12 6.5V13m0 4v.1"
QUESTION_ICON = "M9.2 9.5a2.8 2.8 0 1 1 4.3 2.4c-1 .6-1.5 1-1.5 2m0 3.4v.1"
SHIELD_ICON = "M12 6l5 2v3.5c0 3.2-2.2 5.4-5 6.5-2.8-1.1-5-3.3-5-6.5V8z"


class Banner(NamedTuple):
    tone: str
    icon_path: str
    title: "StrPromise"
    description: "StrPromise"


VALID_BANNER = Banner("green", CHECK_ICON, _("Valid"), _("Cross-border road transport permit"))
NOT_FOUND_BANNER = Banner(
    "red", WARNING_ICON, _("No such permit"), _("The agency has no permit with this code. Scan the code again.")
)
INVALID_BANNERS = {
    Validity.NOT_YET_VALID: Banner("brown", CLOCK_ICON, _("Not yet valid"), _("This permit starts on a later date.")),
    Validity.EXPIRED: Banner("red", CROSS_ICON, _("Expired"), _("This permit is past its last day.")),
    Validity.REVOKED: Banner("red", BARRED_ICON, _("Revoked"), _("This permit has been withdrawn.")),
}
ONLINE_BANNERS = {Validity.VALID: VALID_BANNER, **INVALID_BANNERS}

# VALID_BANNER is absent by design: a signature cannot show that a permit is still unrevoked.
OFFLINE_BANNERS = {
    **{validity.value: banner for validity, banner in INVALID_BANNERS.items()},
    "genuine": Banner("amber", SHIELD_ICON, _("Genuine permit"), _("Signed by the agency, and within its dates.")),
    "invalid_signature": Banner(
        "red", WARNING_ICON, _("Not genuine"), _("This code was altered, or the agency did not sign it.")
    ),
    "unverifiable": Banner(
        "grey", QUESTION_ICON, _("Cannot check offline"), _("This code needs a connection. Try again with a signal.")
    ),
}

PERMIT_TYPE_LABELS = {
    PermitType.GOODS.value: _("Goods"),
    PermitType.PASSENGER.value: _("Passenger"),
    PermitType.TOURIST.value: _("Tourist"),
}
