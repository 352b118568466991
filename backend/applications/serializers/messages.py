from rest_framework import serializers

from accounts.models import Role
from applications.serializers.fields import build_text_field
from common.serializers import CamelCaseSerializer, build_client_id_field


class ThreadSerializer(CamelCaseSerializer):
    application_id = serializers.UUIDField()


class NewMessageSerializer(ThreadSerializer):
    id = build_client_id_field()
    body = build_text_field("Write a message.")


class MessageSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    application_id = serializers.UUIDField()
    sender_role = serializers.ChoiceField(Role.choices, source="sender.role")
    body = serializers.CharField()
    sent_at = serializers.DateTimeField()
