from django.urls import path

from payments import views

urlpatterns = [
    path("api/applications/<uuid:pk>/pay", views.PayView.as_view()),
    path("api/applications/<uuid:pk>/refresh-payment", views.RefreshPaymentView.as_view()),
    path("api/applications/<uuid:pk>/cancel", views.CancelView.as_view()),
    path("payments/return", views.handle_browser_return, name="payment-return"),
    path("payments/notify", views.handle_gateway_notification, name="payment-notify"),
]
