"""The one-page permit that an operator shares or prints."""

import json
import subprocess
import sys

from django.conf import settings
from django.utils import timezone

from common.dates import format_date, format_datetime
from permits.check_texts import INVALID_BANNERS
from permits.models import Permit
from permits.pdf_content import PageContent
from permits.signing import build_public_check_url
from permits.validity import Validity, get_permit_validity

RENDER_TIMEOUT_SECONDS = 60


def build_page_content(permit: Permit) -> PageContent:
    validity = get_permit_validity(
        status=permit.status, valid_from=permit.valid_from, valid_to=permit.valid_to, current_date=timezone.localdate()
    )
    # A printed page outlives its status, so it states only a status that is final.
    is_final = validity in (Validity.EXPIRED, Validity.REVOKED)
    return PageContent(
        number=permit.number,
        agency_name=settings.AGENCY_NAME,
        final_status=str(INVALID_BANNERS[validity].title) if is_final else None,
        public_check_url=build_public_check_url(permit.verify_code, permit.signed_fragment),
        rows=[
            {"Holder": permit.business_name},
            {"Vehicle": permit.registration, "VIN": permit.vin},
            {"Type": permit.get_permit_type_display(), "Country": permit.country_name},
            {"Entry post": permit.entry_post_name, "Exit post": permit.exit_post_name},
            {"Valid from": format_date(permit.valid_from), "Valid to": format_date(permit.valid_to)},
        ],
        created_at=format_datetime(timezone.now()),
    )


def render_permit_pdf(permit: Permit) -> bytes:
    """Draw in a child process: the fonts take 35 to 100 MB, which a web worker would never give back."""
    return subprocess.run(
        [sys.executable, "-m", "permits.pdf_layout"],
        input=json.dumps(build_page_content(permit)._asdict()).encode(),
        stdout=subprocess.PIPE,
        cwd=settings.BASE_DIR,
        timeout=RENDER_TIMEOUT_SECONDS,
        check=True,
    ).stdout
