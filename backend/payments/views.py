import logging
from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_GET, require_POST
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import IsOperator, get_request_user
from applications.serializers.applications import ApplicationDetailSerializer
from applications.views.access import check_application_is_visible, get_visible_application
from applications.views.applications import build_detail_response
from common.api import validate_input
from common.redirects import redirect_to_app
from payments import gateway
from payments.models import Payment
from payments.serializers import PaymentPageSerializer, PaymentReturnSerializer, PaySerializer
from payments.services import checkout
from payments.services.settlement import sync_payment

logger = logging.getLogger(__name__)


class PayView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=PaySerializer, responses=PaymentPageSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Return the gateway page of the pending attempt, or of a new one."""
        check_application_is_visible(request, pk)
        payment = checkout.start_payment(pk, **validate_input(PaySerializer, request.data))
        return Response(PaymentPageSerializer(payment).data)


class RefreshPaymentView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=None, responses=ApplicationDetailSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Ask the gateway about the application's unsettled attempts."""
        checkout.refresh_payment(get_visible_application(request, pk))
        return build_detail_response(pk, get_request_user(request))


class CancelView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=None, responses=ApplicationDetailSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Cancel an unpaid application. One that the gateway reports as paid is refused with `already_paid`."""
        checkout.cancel_application(get_visible_application(request, pk))
        return build_detail_response(pk, get_request_user(request))


@require_GET
def handle_browser_return(request: HttpRequest) -> HttpResponse:
    """Check the payment, then send the browser to the app, which reads the result from the API."""
    serializer = PaymentReturnSerializer(data=request.GET)
    if not serializer.is_valid():
        raise Http404
    payment = get_object_or_404(Payment, pk=serializer.validated_data["reference"])
    try:
        sync_payment(payment)
    except gateway.GatewayError as error:
        logger.warning("Payment %s is unchecked after the browser's return: %s", payment.pk, error)
    return redirect_to_app(request, payment.return_url, {"applicationId": str(payment.application_id)})


@csrf_exempt
@require_POST
def handle_gateway_notification(request: HttpRequest) -> HttpResponse:
    try:
        sync_payment(get_object_or_404(Payment, pk=gateway.parse_notification(request)))
    except gateway.InvalidNotificationError as error:
        return HttpResponse(str(error), status=status.HTTP_400_BAD_REQUEST, content_type="text/plain")
    except gateway.GatewayError as error:
        logger.warning("A notified payment is unchecked: %s", error)
        return HttpResponse(status=status.HTTP_503_SERVICE_UNAVAILABLE)
    return HttpResponse(status=status.HTTP_204_NO_CONTENT)
