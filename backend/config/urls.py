from django.contrib import admin
from django.urls import include, path

admin.site.site_header = "Tsela administration"
admin.site.site_title = "Tsela"
admin.site.site_url = None

urlpatterns = [
    path("", include("common.urls")),
    path("", include("permits.urls")),
    path("", include("payments.urls")),
    path("", include("applications.urls")),
    path("", include("vehicles.urls")),
    path("", include("notifications.urls")),
    path("", include("catalog.urls")),
    path("", include("accounts.urls")),
    path("", include("privacy.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "common.views.render_bad_request"
handler403 = "common.views.render_forbidden"
handler404 = "common.views.render_not_found"
handler500 = "common.views.render_server_error"
