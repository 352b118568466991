from typing import Any

from django.contrib.auth.backends import ModelBackend


class VerifiedEmailBackend(ModelBackend):
    """Treats an unverified account like a wrong password.

    A distinct error would let anyone sign up with an address and then learn whether it already had an account.
    """

    def user_can_authenticate(self, user: Any) -> bool:
        return super().user_can_authenticate(user) and user.is_email_verified
