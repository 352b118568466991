from applications.tests.factories import ApplicationFactory

LIST_URL = "/admin/applications/application/"


def test_search_finds_application_by_permit_number(administrator_client):
    application, _ = ApplicationFactory.create_batch(2, approved=True)

    response = administrator_client.get(LIST_URL, {"q": application.permit_number})

    assert list(response.context["cl"].result_list) == [application]


def test_detail_shows_submitted_vehicle(administrator_client):
    application = ApplicationFactory(approved=True, with_documents=True)

    assert application.vin in administrator_client.get(f"{LIST_URL}{application.id}/change/").text


def test_list_omits_drafts(administrator_client):
    ApplicationFactory()

    assert list(administrator_client.get(LIST_URL).context["cl"].result_list) == []
