import uuid

import factory
from django.utils import timezone

from accounts.tests.factories import OperatorFactory, ReviewerFactory
from applications.models import Application, Document, Kind, Message, Status
from catalog.models import BorderPost, DocumentKind, PermitType, Tariff
from permits.tests.factories import PermitFactory
from vehicles.tests.factories import VehicleFactory


def get_first_post_code(application):
    post = BorderPost.objects.filter(country_id=application.country_id).first()
    return post.code if post else None


class ApplicationFactory(factory.django.DjangoModelFactory):
    """A draft with every field set. One trait per status; with_documents=True attaches the required documents."""

    class Meta:
        model = Application
        skip_postgeneration_save = True

    class Params:
        draft = factory.Trait(status=Status.DRAFT)
        submitted = factory.Trait(
            version=2,
            submitted_at=factory.LazyFunction(timezone.now),
            fee_cents=factory.LazyAttribute(lambda row: Tariff.objects.get(pk=row.permit_type).fee_cents),
            business_name=factory.SelfAttribute("owner.profile.business_name"),
            registration=factory.SelfAttribute("vehicle.registration"),
            vin=factory.SelfAttribute("vehicle.vin"),
            make=factory.SelfAttribute("vehicle.make"),
            vehicle_type=factory.SelfAttribute("vehicle.type"),
            gvm_kg=factory.SelfAttribute("vehicle.gvm_kg"),
            seats=factory.SelfAttribute("vehicle.seats"),
        )
        awaiting_payment = factory.Trait(submitted=True, status=Status.AWAITING_PAYMENT)
        cancelled = factory.Trait(submitted=True, status=Status.CANCELLED)
        under_review = factory.Trait(submitted=True, status=Status.UNDER_REVIEW)
        info_requested = factory.Trait(
            submitted=True,
            status=Status.INFO_REQUESTED,
            reviewer=factory.SubFactory(ReviewerFactory),
            info_request="Upload a clearer roadworthy certificate.",
            info_requested_at=factory.LazyFunction(timezone.now),
        )
        rejected = factory.Trait(
            submitted=True,
            status=Status.REJECTED,
            reviewer=factory.SubFactory(ReviewerFactory),
            decided_at=factory.LazyFunction(timezone.now),
            decision_reason="The roadworthy certificate has expired.",
        )
        approved = factory.Trait(
            submitted=True,
            status=Status.APPROVED,
            reviewer=factory.SubFactory(ReviewerFactory),
            decided_at=factory.LazyFunction(timezone.now),
            permit=factory.SubFactory(
                PermitFactory,
                vehicle=factory.SelfAttribute("..vehicle"),
                permit_type=factory.SelfAttribute("..permit_type"),
                country_code=factory.SelfAttribute("..country_id"),
            ),
            permit_number=factory.SelfAttribute("permit.number"),
        )

    owner = factory.SubFactory(OperatorFactory)
    vehicle = factory.SubFactory(VehicleFactory, owner=factory.SelfAttribute("..owner"))
    renews_permit = None
    kind = factory.LazyAttribute(lambda row: Kind.RENEWAL if row.renews_permit else Kind.NEW)
    permit_type = PermitType.GOODS
    country_id = "BW"
    entry_post_id = factory.LazyAttribute(get_first_post_code)
    exit_post_id = factory.SelfAttribute("entry_post_id")
    start_date = factory.LazyFunction(timezone.localdate)
    draft_step = 5

    @factory.post_generation
    def with_documents(self, create, is_requested, **kwargs):
        if is_requested:
            for kind in Tariff.objects.get(pk=self.permit_type).required_document_kinds:
                DocumentFactory(application=self, kind=kind, uploaded_at=self.submitted_at or timezone.now())


class DocumentFactory(factory.django.DjangoModelFactory):
    """The row only: no file is stored under file_key."""

    class Meta:
        model = Document

    application = factory.SubFactory(ApplicationFactory)
    kind = DocumentKind.ROADWORTHY
    file_key = factory.LazyFunction(lambda: f"documents/{uuid.uuid4()}.pdf")
    mime = "application/pdf"
    size_bytes = 1024


class MessageFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Message

    application = factory.SubFactory(ApplicationFactory, under_review=True)
    sender = factory.SelfAttribute("application.owner")
    body = "Is anything else needed?"
