from applications.serializers.applications import ApplicationDetailSerializer

__all__ = ["ApplicationDetailSerializer"]
