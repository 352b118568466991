"""The hosted pages that the app opens in the system browser."""

from typing import Any

from django.contrib.auth import login, logout
from django.contrib.auth.views import PasswordResetConfirmView
from django.db import transaction
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.urls import reverse_lazy
from django.utils.decorators import method_decorator
from django.views.decorators.debug import sensitive_post_parameters
from django.views.decorators.http import require_safe
from django.views.generic import FormView

from accounts import services
from accounts.forms import (
    AuthorizationRequestForm,
    EmailForm,
    EmailVerificationForm,
    NewPasswordForm,
    SignInForm,
    SignUpForm,
)
from accounts.sessions import issue_authorization_code
from common.redirects import redirect_to_app
from common.throttling import consume_rate_limit, get_client_ip
from common.views import render_error, render_rate_limited

AUTHORIZATION_SESSION_KEY = "authorization_request"
SIGN_UP_SESSION_KEY = "sign_up_fingerprint"


@require_safe
def start_authorization(request: HttpRequest) -> HttpResponse:
    form = AuthorizationRequestForm(request.GET)
    if not form.is_valid():
        message = "Close this page, then tap Sign in again in the Tsela app."
        return render_error(request, 400, "invalid", "This sign-in link does not work", message)
    if not consume_rate_limit("sign_in", f"authorize {get_client_ip(request)}"):
        return render_rate_limited(request)
    request.session[AUTHORIZATION_SESSION_KEY] = form.cleaned_data
    return redirect("sign_in")


@method_decorator(sensitive_post_parameters(), name="dispatch")
class RateLimitedFormView(FormView):
    rate_limit_scope = "email_form"

    def post(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        if not consume_rate_limit(self.rate_limit_scope, str(get_client_ip(request))):
            return render_rate_limited(request)
        return super().post(request, *args, **kwargs)


class SignInView(RateLimitedFormView):
    form_class = SignInForm
    template_name = "accounts/sign_in.html"
    rate_limit_scope = "sign_in"

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        if AUTHORIZATION_SESSION_KEY not in request.session:
            return render(request, "accounts/open_app.html")
        return super().dispatch(request, *args, **kwargs)

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "request": self.request}

    def form_valid(self, form: SignInForm) -> HttpResponse:
        authorization = self.request.session[AUTHORIZATION_SESSION_KEY]
        user = form.get_user()
        # login() records the sign-in and resets the failure count. The browser's session then ends, so that the next
        # person on this phone signs in afresh.
        login(self.request, user)
        logout(self.request)
        code = issue_authorization_code(user, authorization["code_challenge"])
        query = {"code": code, "state": authorization["state"]}
        return redirect_to_app(self.request, authorization["redirect_uri"], query)


class SignUpView(RateLimitedFormView):
    form_class = SignUpForm
    template_name = "accounts/sign_up.html"

    def form_valid(self, form: SignUpForm) -> HttpResponse:
        self.request.session[SIGN_UP_SESSION_KEY] = services.sign_up_operator(**form.cleaned_data)
        return render(self.request, "accounts/verification_sent.html", {"email": form.cleaned_data["email"]})


class ResendVerificationView(RateLimitedFormView):
    form_class = EmailForm
    template_name = "accounts/resend_verification.html"

    def form_valid(self, form: EmailForm) -> HttpResponse:
        services.resend_verification_email(form.cleaned_data["email"])
        context = {"email": form.cleaned_data["email"], "is_resend": True}
        return render(self.request, "accounts/verification_sent.html", context)


class EmailVerificationView(RateLimitedFormView):
    """Verifies at once in the browser that signed up, and asks any other for the password.

    The link alone proves only the mailbox. Without the password, its owner or their mail scanner would activate an
    account that somebody else created with their address.
    """

    form_class = EmailVerificationForm
    template_name = "accounts/verify_email.html"
    rate_limit_scope = "sign_in"

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        user = services.find_user_by_verification_link(kwargs["user_id"], kwargs["token"])
        if user is None:
            return render(request, "accounts/verification_expired.html", status=400)
        self.user = user
        if user.is_email_verified or services.is_latest_sign_up(user, request.session.get(SIGN_UP_SESSION_KEY, "")):
            return self.complete_verification()
        return super().dispatch(request, *args, **kwargs)

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "user": self.user}

    def form_valid(self, form: EmailVerificationForm) -> HttpResponse:
        return self.complete_verification()

    def complete_verification(self) -> HttpResponse:
        services.verify_email(self.user)
        return render(self.request, "accounts/email_verified.html")


class PasswordResetRequestView(RateLimitedFormView):
    form_class = EmailForm
    template_name = "accounts/reset_request.html"

    def form_valid(self, form: EmailForm) -> HttpResponse:
        services.request_password_reset(form.cleaned_data["email"])
        return render(self.request, "accounts/reset_sent.html", {"email": form.cleaned_data["email"]})


class NewPasswordView(PasswordResetConfirmView):
    form_class = NewPasswordForm
    success_url = reverse_lazy("password_reset_complete")

    def get_template_names(self) -> list[str]:
        return ["accounts/new_password.html" if self.validlink else "accounts/reset_expired.html"]

    @transaction.atomic
    def form_valid(self, form: Any) -> HttpResponse:
        response = super().form_valid(form)
        services.complete_password_reset(form.user)
        return response
