from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from accounts.permissions import IsOperator, get_request_user
from common.api import validate_input
from vehicles.eligibility import get_unavailable_reasons
from vehicles.models import Vehicle, VehicleQuerySet
from vehicles.serializers import NewVehicleSerializer, VehicleInputSerializer, VehicleQuerySerializer, VehicleSerializer
from vehicles.services import create_vehicle, delete_vehicle, update_vehicle


def get_vehicles_with_usage(owner: User) -> VehicleQuerySet:
    return Vehicle.objects.filter_by_owner(owner.pk).annotate_usage(timezone.localdate())


def build_vehicle_response(owner: User, vehicle_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
    return Response(
        VehicleSerializer(get_object_or_404(get_vehicles_with_usage(owner), pk=vehicle_id)).data, status_code
    )


class VehicleListView(GenericAPIView):
    permission_classes = (IsOperator,)

    @extend_schema(parameters=[VehicleQuerySerializer], responses=VehicleSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The operator's vehicles, ordered by registration."""
        owner = get_request_user(request)
        query = validate_input(VehicleQuerySerializer, request.query_params)
        vehicles = self.paginate_queryset(get_vehicles_with_usage(owner).order_by("registration_key")) or []
        reasons = get_unavailable_reasons(vehicles, owner=owner, **query) if "application_id" in query else {}
        serializer = VehicleSerializer(vehicles, many=True, context={"unavailable_reasons": reasons})
        return self.get_paginated_response(serializer.data)

    @extend_schema(request=NewVehicleSerializer, responses={201: VehicleSerializer})
    def post(self, request: Request) -> Response:
        owner = get_request_user(request)
        values = validate_input(NewVehicleSerializer, request.data)
        vehicle_id = values.pop("id", None)
        vehicle = create_vehicle(owner, values, vehicle_id)
        return build_vehicle_response(owner, vehicle.pk, status.HTTP_201_CREATED)


class VehicleDetailView(GenericAPIView):
    permission_classes = (IsOperator,)

    @extend_schema(responses=VehicleSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        return build_vehicle_response(get_request_user(request), pk)

    @extend_schema(request=VehicleInputSerializer, responses=VehicleSerializer)
    def put(self, request: Request, pk: UUID) -> Response:
        owner = get_request_user(request)
        get_object_or_404(Vehicle.objects.filter_by_owner(owner.pk), pk=pk)
        update_vehicle(owner, pk, validate_input(VehicleInputSerializer, request.data))
        return build_vehicle_response(owner, pk)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Refused with `vehicle_in_use` while the vehicle is on an active permit or an open application."""
        delete_vehicle(get_request_user(request), pk)
        return Response(status=status.HTTP_204_NO_CONTENT)
