from rest_framework import serializers

from applications.file_inspection import FILE_ERROR_MESSAGES, FILE_EXTENSIONS, MAX_FILE_SIZE_BYTES
from catalog.models import DocumentKind
from common.serializers import CamelCaseSerializer


class NewUploadSerializer(CamelCaseSerializer):
    application_id = serializers.UUIDField()
    kind = serializers.ChoiceField(DocumentKind.choices)
    mime = serializers.ChoiceField(
        tuple(FILE_EXTENSIONS), error_messages={"invalid_choice": FILE_ERROR_MESSAGES["file_type"]}
    )
    size_bytes = serializers.IntegerField(
        min_value=1,
        max_value=MAX_FILE_SIZE_BYTES,
        error_messages={"min_value": "This file is empty.", "max_value": FILE_ERROR_MESSAGES["file_too_large"]},
    )


class UploadLinkSerializer(CamelCaseSerializer):
    url = serializers.CharField()
    # Serializer.fields is a property, but declared fields are removed from the class, so the name is usable.
    fields = serializers.DictField(child=serializers.CharField())  # type: ignore[assignment]


class PendingUploadSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    upload = UploadLinkSerializer(help_text="POST `fields` and then `file` to `url`, as multipart form data.")


class ReusableDocumentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(DocumentKind.choices)
    mime = serializers.ChoiceField(tuple(FILE_EXTENSIONS))
    uploaded_at = serializers.DateTimeField()


class DocumentSerializer(ReusableDocumentSerializer):
    size_bytes = serializers.IntegerField()
    is_superseded = serializers.BooleanField()
    is_new = serializers.BooleanField(help_text="Added since the last request for information.")
    is_reused = serializers.BooleanField()
    is_possibly_outdated = serializers.BooleanField()


class LinkedDocumentSerializer(DocumentSerializer):
    url = serializers.CharField(help_text="A signed link that expires after 10 minutes.")
