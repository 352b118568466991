from django.urls import path

from applications.views import applications, documents, messages, permit_actions, review

urlpatterns = [
    path("api/applications", applications.ApplicationListView.as_view()),
    path("api/applications/queue-counts", review.QueueCountsView.as_view()),
    path("api/applications/<uuid:pk>", applications.ApplicationDetailView.as_view()),
    path("api/applications/<uuid:pk>/submit", applications.SubmitView.as_view()),
    path("api/applications/<uuid:pk>/resubmit", applications.ResubmitView.as_view()),
    path("api/applications/<uuid:pk>/reuse-documents", applications.ReuseDocumentsView.as_view()),
    path("api/applications/<uuid:pk>/apply-again", applications.ApplyAgainView.as_view()),
    path("api/applications/<uuid:pk>/approve", review.ApproveView.as_view()),
    path("api/applications/<uuid:pk>/reject", review.RejectView.as_view()),
    path("api/applications/<uuid:pk>/request-info", review.RequestInformationView.as_view()),
    path("api/documents", documents.UploadView.as_view()),
    path("api/documents/<uuid:pk>", documents.DocumentDetailView.as_view()),
    path("api/documents/<uuid:pk>/confirm", documents.ConfirmUploadView.as_view()),
    path("api/messages", messages.MessageListView.as_view()),
    path("api/messages/read", messages.MarkMessagesReadView.as_view()),
    path("api/permits/<uuid:pk>/renew", permit_actions.RenewPermitView.as_view()),
    path("api/permits/<uuid:pk>/revoke", permit_actions.RevokePermitView.as_view()),
    path("api/permits/<uuid:pk>/surrender", permit_actions.SurrenderPermitView.as_view()),
]
