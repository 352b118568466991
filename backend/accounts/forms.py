from typing import Any

from django import forms
from django.conf import settings
from django.contrib.auth import forms as auth_forms
from django.contrib.auth.password_validation import validate_password

from accounts.models import User

MAX_EMAIL_LENGTH = 254
PASSWORD_HELP_TEXT = "At least 10 characters. A few unrelated words work well."


class EmailField(forms.EmailField):
    default_error_messages = {
        "required": "Enter your email address.",
        "invalid": "Enter an email address, such as name@example.com.",
    }

    def __init__(self) -> None:
        widget = forms.EmailInput({"autocomplete": "username", "autocapitalize": "none", "spellcheck": "false"})
        super().__init__(label="Email", max_length=MAX_EMAIL_LENGTH, widget=widget)

    def to_python(self, value: Any) -> str:
        return (super().to_python(value) or "").lower()


class PasswordField(forms.CharField):
    default_error_messages = {"required": "Enter a password."}

    def __init__(self, *, label: str, autocomplete: str, help_text: str = "") -> None:
        widget = forms.PasswordInput({"autocomplete": autocomplete})
        super().__init__(label=label, help_text=help_text, strip=False, max_length=256, widget=widget)


class AuthorizationRequestForm(forms.Form):
    """The query of /auth/authorize."""

    redirect_uri = forms.CharField(strip=False)
    code_challenge = forms.RegexField(r"^[A-Za-z0-9_-]{43}\Z")
    code_challenge_method = forms.ChoiceField(choices=[("S256", "S256")], required=False)
    state = forms.CharField(max_length=256, strip=False)

    def clean_redirect_uri(self) -> str:
        redirect_uri: str = self.cleaned_data["redirect_uri"]
        if redirect_uri not in settings.AUTH_REDIRECT_URIS:
            raise forms.ValidationError("redirect_uri is not in AUTH_REDIRECT_URIS")
        return redirect_uri


class SignInForm(auth_forms.AuthenticationForm):
    username = EmailField()
    password = PasswordField(label="Password", autocomplete="current-password")

    error_messages = {
        **auth_forms.AuthenticationForm.error_messages,
        "invalid_login": "That email and password do not match, or the email is not confirmed yet.",
    }


class EmailForm(forms.Form):
    email = EmailField()


class SignUpForm(EmailForm):
    password = PasswordField(label="Password", autocomplete="new-password", help_text=PASSWORD_HELP_TEXT)

    def clean_password(self) -> str:
        password: str = self.cleaned_data["password"]
        validate_password(password, User(email=self.cleaned_data.get("email", "")))
        return password


class EmailVerificationForm(forms.Form):
    password = PasswordField(label="Password", autocomplete="current-password")

    def __init__(self, *, user: User, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.user = user

    def clean_password(self) -> str:
        password: str = self.cleaned_data["password"]
        if not self.user.check_password(password):
            raise forms.ValidationError("That is not the password this account was created with.")
        return password


class NewPasswordForm(auth_forms.SetPasswordForm):
    new_password1 = PasswordField(label="New password", autocomplete="new-password", help_text=PASSWORD_HELP_TEXT)
    new_password2 = PasswordField(label="Repeat the password", autocomplete="new-password")
