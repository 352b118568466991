from applications.views.applications import build_detail_response

__all__ = ["build_detail_response"]
