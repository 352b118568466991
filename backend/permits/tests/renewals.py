from applications.tests.factories import ApplicationFactory


def create_renewal(renewed_permit, **fields):
    return ApplicationFactory(kind="renewal", renews_permit=renewed_permit, vehicle=renewed_permit.vehicle, **fields)
