from django.urls import path
from django.views.generic import TemplateView

from accounts import api_views, page_views

urlpatterns = [
    path("api/session", api_views.SessionView.as_view()),
    path("api/me", api_views.MeView.as_view()),
    path("api/me/push-token", api_views.PushTokenView.as_view()),
    path("api/profile", api_views.ProfileView.as_view()),
    path("auth/authorize", page_views.start_authorization, name="authorize"),
    path("auth/sign-in", page_views.SignInView.as_view(), name="sign_in"),
    path("auth/sign-up", page_views.SignUpView.as_view(), name="sign_up"),
    path("auth/resend", page_views.ResendVerificationView.as_view(), name="resend_verification"),
    path("auth/verify/<uuid:user_id>/<token>", page_views.EmailVerificationView.as_view(), name="verify_email"),
    path("auth/reset", page_views.PasswordResetRequestView.as_view(), name="password_reset"),
    path("auth/reset/<uidb64>/<token>", page_views.NewPasswordView.as_view(), name="password_reset_confirm"),
    path(
        "auth/password-changed",
        TemplateView.as_view(template_name="accounts/password_changed.html"),
        name="password_reset_complete",
    ),
]
