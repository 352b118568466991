"""Stores specimen documents in the bucket."""

from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from django.utils import timezone

from applications.file_inspection import FILE_EXTENSIONS
from applications.models import Application, Document
from catalog.models import DocumentKind, Tariff
from common.dates import format_date
from common.storage import save_file
from tsela_dev.sample_data.document_images import render_certificate
from vehicles.models import Vehicle

IMAGE_FORMATS = {"image/jpeg": "JPEG", "application/pdf": "PDF"}

# (title, issuer, header color, MIME type)
CERTIFICATE_STYLES: dict[str, tuple[str, str, str, str]] = {
    DocumentKind.VEHICLE_REGISTRATION: ("Certificate of Registration", "Specimen Registry", "#14532D", "image/jpeg"),
    DocumentKind.ROADWORTHY: ("Roadworthy Certificate", "Specimen Testing Station", "#7C2D12", "image/jpeg"),
    DocumentKind.ID_COPY: ("Certified Identity Copy", "Specimen Commissioner of Oaths", "#134E4A", "image/jpeg"),
    DocumentKind.OPERATING_LICENCE: ("Operating Licence", "Specimen Regulatory Entity", "#581C87", "image/jpeg"),
    DocumentKind.INSURANCE: ("Certificate of Insurance", "Specimen Mutual", "#1E3A8A", "application/pdf"),
}


@dataclass(frozen=True)
class StoredFile:
    kind: str
    file_key: str
    mime: str
    size_bytes: int


def build_certificate_rows(vehicle: Vehicle, kind: str) -> dict[str, str]:
    profile = vehicle.owner.profile
    if kind == DocumentKind.ID_COPY:
        return {
            "Full name": profile.legal_name,
            "Identity number": profile.id_number,
            "Nationality": "South African",
            "Certification": "A true copy of the original document",
        }
    return {
        "Holder": profile.business_name,
        "Licence number": vehicle.registration,
        "Vehicle identification number (VIN)": vehicle.vin,
        "Make and category": f"{vehicle.make}, {vehicle.type}",
        "Gross vehicle mass": f"{vehicle.gvm_kg:,} kg",
        "Seats": str(vehicle.seats),
        "Valid until": format_date(timezone.localdate() + timedelta(days=200)),
    }


def store_certificate(vehicle: Vehicle, kind: str) -> StoredFile:
    title, issuer, color, mime = CERTIFICATE_STYLES[kind]
    rows = build_certificate_rows(vehicle, kind)
    content = render_certificate(title=title, issuer=issuer, color=color, rows=rows, image_format=IMAGE_FORMATS[mime])
    file_key = f"documents/{uuid4()}.{FILE_EXTENSIONS[mime]}"
    save_file(file_key, BytesIO(content), mime)
    return StoredFile(kind, file_key, mime, len(content))


def store_required_certificates(vehicle: Vehicle, permit_type: str) -> list[StoredFile]:
    """Call this at the real time: the bucket rejects a request that was signed under a shifted clock."""
    return [store_certificate(vehicle, kind) for kind in Tariff.objects.get(pk=permit_type).required_document_kinds]


def attach_files(application: Application, files: list[StoredFile]) -> None:
    Document.objects.bulk_create(Document(application=application, **vars(file)) for file in files)
