from django.db import migrations

COMMON_DOCUMENT_KINDS = ["vehicle_registration", "roadworthy", "id_copy", "insurance"]

# permit_type: (fee_cents, required_document_kinds)
TARIFFS = {
    "goods": (150_000, COMMON_DOCUMENT_KINDS),
    "passenger": (120_000, [*COMMON_DOCUMENT_KINDS, "operating_licence"]),
    "tourist": (45_000, [*COMMON_DOCUMENT_KINDS, "operating_licence"]),
}

COUNTRY_NAMES = {
    "BW": "Botswana",
    "LS": "Lesotho",
    "MW": "Malawi",
    "MZ": "Mozambique",
    "NA": "Namibia",
    "SZ": "Eswatini",
    "ZM": "Zambia",
    "ZW": "Zimbabwe",
}

# country code: [(code, name, counterpart_post_name)], in display order
BORDER_POSTS = {
    "BW": [
        ("bw-martins-drift", "Martin's Drift", "Groblersbrug"),
        ("bw-tlokweng", "Tlokweng", "Kopfontein"),
        ("bw-pioneer-gate", "Pioneer Gate", "Skilpadshek"),
        ("bw-ramatlabama", "Ramatlabama", "Ramatlabama"),
        ("bw-ramotswa", "Ramotswa", "Swartkopfontein"),
        ("bw-sikwane", "Sikwane", "Derdepoort"),
        ("bw-parrs-halt", "Parr's Halt", "Stockpoort"),
        ("bw-pont-drift", "Pont Drift", "Pont Drift"),
        ("bw-platjan", "Platjan", "Platjan"),
        ("bw-bray", "Bray", "Bray"),
        ("bw-mccarthys-rest", "McCarthy's Rest", "McCarthy's Rest"),
        ("bw-middlepits", "Middlepits", "Middelputs"),
        ("bw-bokspits", "Bokspits", "Gemsbok"),
        ("bw-two-rivers", "Two Rivers", "Twee Rivieren"),
        ("bw-mamuno", "Mamuno", "Trans-Kalahari (Buitepos)"),
        ("bw-ngoma", "Ngoma", "Ngoma"),
        ("bw-ramokgwebana", "Ramokgwebana", "Plumtree"),
        ("bw-kazungula-road", "Kazungula Road", "Kazungula"),
        ("bw-kazungula-bridge", "Kazungula Bridge", "Kazungula Bridge"),
    ],
    "LS": [
        ("ls-maseru-bridge", "Maseru Bridge", "Maseru Bridge"),
        ("ls-maputsoe", "Maputsoe", "Ficksburg Bridge"),
        ("ls-caledonspoort", "Caledonspoort", "Caledonspoort"),
        ("ls-van-rooyens-gate", "Van Rooyen's Gate", "Van Rooyen's Gate"),
        ("ls-qachas-nek", "Qacha's Nek", "Qacha's Nek"),
        ("ls-sani-pass", "Sani Pass", "Sani Pass"),
        ("ls-peka-bridge", "Peka Bridge", "Peka Bridge"),
        ("ls-makhaleng-bridge", "Makhaleng Bridge", "Makhaleng Bridge"),
        ("ls-tele-bridge", "Tele Bridge", "Telle Bridge"),
        ("ls-sephaphos-gate", "Sephapho's Gate", "Sephapho's Gate"),
        ("ls-ramatselisos-gate", "Ramatseliso's Gate", "Ramatseliso's Gate"),
    ],
    "MW": [
        ("mw-mwanza", "Mwanza", "Zóbuè"),
        ("mw-dedza", "Dedza", "Calómuè"),
        ("mw-muloza", "Muloza", "Milange"),
        ("mw-mchinji", "Mchinji", "Mwami"),
    ],
    "MZ": [
        ("mz-ressano-garcia", "Ressano Garcia", "Lebombo"),
        ("mz-ponta-do-ouro", "Ponta do Ouro", "Kosi Bay"),
        ("mz-namaacha", "Namaacha", "Lomahasha"),
        ("mz-goba", "Goba", "Mhlumeni"),
        ("mz-machipanda", "Machipanda", "Forbes"),
        ("mz-cuchamano", "Cuchamano", "Nyamapanda"),
        ("mz-giriyondo", "Giriyondo", "Giriyondo"),
        ("mz-pafuri", "Pafuri", "Pafuri"),
        ("mz-zobue", "Zóbuè", "Mwanza"),
        ("mz-calomue", "Calómuè", "Dedza"),
        ("mz-milange", "Milange", "Muloza"),
    ],
    "NA": [
        ("na-noordoewer", "Noordoewer", "Vioolsdrif"),
        ("na-ariamsvlei", "Ariamsvlei", "Nakop"),
        ("na-trans-kalahari-buitepos", "Trans-Kalahari (Buitepos)", "Mamuno"),
        ("na-ngoma", "Ngoma", "Ngoma"),
        ("na-klein-menasse", "Klein Menasse", "Rietfontein"),
        ("na-velloorsdrift", "Velloorsdrift", "Onseepkans"),
        ("na-oranjemund", "Oranjemund", "Alexander Bay"),
        ("na-sendelingsdrif", "Sendelingsdrif", "Sendelingsdrif"),
        ("na-wenela", "Wenela", "Katima Mulilo"),
        ("na-oshikango", "Oshikango", "Santa Clara"),
    ],
    "SZ": [
        ("sz-ngwenya", "Ngwenya", "Oshoek"),
        ("sz-lavumisa", "Lavumisa", "Golela"),
        ("sz-mahamba", "Mahamba", "Mahamba"),
        ("sz-matsamo", "Matsamo", "Jeppes Reef"),
        ("sz-mananga", "Mananga", "Mananga"),
        ("sz-sandlane", "Sandlane", "Nerston"),
        ("sz-bulembu", "Bulembu", "Josefsdal"),
        ("sz-salitje", "Salitje", "Onverwacht"),
        ("sz-gege", "Gege", "Bothashoop"),
        ("sz-sicunusa", "Sicunusa", "Emahlathini"),
        ("sz-lundzi", "Lundzi", "Waverley"),
        ("sz-lomahasha", "Lomahasha", "Namaacha"),
        ("sz-mhlumeni", "Mhlumeni", "Goba"),
    ],
    "ZM": [
        ("zm-kazungula-bridge", "Kazungula Bridge", "Kazungula Bridge"),
        ("zm-chirundu", "Chirundu", "Chirundu"),
        ("zm-livingstone", "Livingstone", "Victoria Falls"),
        ("zm-katima-mulilo", "Katima Mulilo", "Wenela"),
        ("zm-siavonga", "Siavonga", "Kariba"),
        ("zm-mwami", "Mwami", "Mchinji"),
        ("zm-kasumbalesa", "Kasumbalesa", "Kasumbalesa"),
        ("zm-mokambo", "Mokambo", "Mokambo"),
        ("zm-sakania", "Sakania", "Sakania"),
    ],
    "ZW": [
        ("zw-beitbridge", "Beitbridge", "Beitbridge"),
        ("zw-plumtree", "Plumtree", "Ramokgwebana"),
        ("zw-kazungula", "Kazungula", "Kazungula Road"),
        ("zw-forbes", "Forbes", "Machipanda"),
        ("zw-nyamapanda", "Nyamapanda", "Cuchamano"),
        ("zw-chirundu", "Chirundu", "Chirundu"),
        ("zw-victoria-falls", "Victoria Falls", "Livingstone"),
        ("zw-kariba", "Kariba", "Siavonga"),
    ],
}


def load_catalog(apps, schema_editor):
    Tariff = apps.get_model("catalog", "Tariff")
    Country = apps.get_model("catalog", "Country")
    BorderPost = apps.get_model("catalog", "BorderPost")

    Tariff.objects.bulk_create(
        Tariff(permit_type=permit_type, fee_cents=fee_cents, required_document_kinds=kinds)
        for permit_type, (fee_cents, kinds) in TARIFFS.items()
    )
    Country.objects.bulk_create(Country(code=code, name=name) for code, name in COUNTRY_NAMES.items())
    BorderPost.objects.bulk_create(
        BorderPost(
            code=code,
            country_id=country_code,
            name=name,
            counterpart_post_name=counterpart_post_name,
            display_order=index * 10,
        )
        for country_code, posts in BORDER_POSTS.items()
        for index, (code, name, counterpart_post_name) in enumerate(posts, start=1)
    )


def unload_catalog(apps, schema_editor):
    for model_name in ("BorderPost", "Country", "Tariff"):
        apps.get_model("catalog", model_name).objects.all().delete()


class Migration(migrations.Migration):
    dependencies = [("catalog", "0001_initial")]

    operations = [migrations.RunPython(load_catalog, unload_catalog)]
