import pytest

from tests.support import (
    BUILDERS_BY_PATH,
    DOSE_PATH,
    EARLIER,
    ENTRY_PATH,
    EPOCH,
    PACK_PATH,
    build_dose,
    build_entry,
    build_pack,
    build_pill_type,
)

PACK_DEFAULTS = {
    "scheduleSegments": [],
    "trackingStartDate": None,
    "endDate": None,
    "previousPackId": None,
    "previousDueAt": None,
    "startedAt": None,
}


@pytest.mark.parametrize("path", BUILDERS_BY_PATH)
def test_put_returns_every_field(account, path):
    body = BUILDERS_BY_PATH[path]()

    assert account.put_record(path, body).items() >= body.items()


@pytest.mark.parametrize("path", BUILDERS_BY_PATH)
def test_every_field_except_identity_has_a_timestamp(account, path):
    record = account.put_record(path, BUILDERS_BY_PATH[path]())

    unmerged_names = {"id", "date", "packId", "dayIndex", "source", "updatedAt", "fieldUpdatedAt"}
    assert record["fieldUpdatedAt"] == dict.fromkeys(record.keys() - unmerged_names, EARLIER)


@pytest.mark.parametrize("path", BUILDERS_BY_PATH)
def test_repeating_a_put_changes_nothing(account, path):
    record = account.put_record(path, BUILDERS_BY_PATH[path]())
    expected_changes = account.get_changes()

    assert account.put_record(path, BUILDERS_BY_PATH[path]()) == record
    assert account.get_changes() == expected_changes


def test_unknown_fields_are_ignored(account):
    record = account.put_record(DOSE_PATH, build_dose(status="taken", userId="someone"))

    assert record.keys().isdisjoint({"status", "userId"})


@pytest.mark.parametrize(
    ("instant", "expected"),
    [
        ("2027-02-01T22:00:00+01:00", "2027-02-01T21:00:00.000Z"),
        ("2027-02-01T21:00:00.123999Z", "2027-02-01T21:00:00.123Z"),
        ("1970-01-01T00:00:00Z", EPOCH),
    ],
)
def test_instant_is_returned_in_utc_with_milliseconds(account, instant, expected):
    account.put_record(DOSE_PATH, build_dose(takenAt=instant))

    assert account.get_changes()["doses"][0]["takenAt"] == expected


@pytest.mark.parametrize(
    "note", ["😀" * 2000, "'); DROP TABLE entries; --", ' <b>& "\\u0000" %s :rows\r\n', "null"]
)
def test_note_is_stored_as_typed(account, note):
    account.put_record(ENTRY_PATH, build_entry(note=note))

    assert account.get_changes()["entries"][0]["note"] == note


def test_activity_and_libido_are_each_optional(account):
    record = account.put_record(ENTRY_PATH, build_entry(sex={"libido": 1}))

    assert record["sex"] == {"activity": None, "libido": 1}


def test_omitted_pack_fields_take_their_defaults(account):
    body = {name: value for name, value in build_pack().items() if name not in PACK_DEFAULTS}

    assert account.put_record(PACK_PATH, body).items() >= PACK_DEFAULTS.items()


@pytest.mark.parametrize(
    ("kind", "placebo_days", "expected"),
    [
        ("combination", 7, ("placebo", "combined")),
        ("combination", 0, ("none", "combined")),
        ("progestin_only", 0, ("none", "progestin_only")),
        ("progestin_only", 4, ("placebo", "drospirenone_only")),
    ],
)
def test_omitted_break_type_and_rule_set_are_derived(account, kind, placebo_days, expected):
    pill_type = build_pill_type(kind=kind, placeboDays=placebo_days)
    del pill_type["breakType"], pill_type["ruleSet"]

    stored = account.put_record(PACK_PATH, build_pack(pillType=pill_type))["pillType"]

    assert (stored["breakType"], stored["ruleSet"]) == expected


def test_profile_without_updated_at_is_saved(account):
    body = {"homeTimeZone": "Asia/Tokyo", "travelMode": "home", "enabledConditions": ["pcos"]}

    assert account.put_record("/profile", body).items() >= body.items()


def test_updated_at_is_not_earlier_than_any_field_timestamp(account):
    body = build_entry(updatedAt=EPOCH, fieldUpdatedAt={"note": EARLIER})

    assert account.put_record(ENTRY_PATH, body)["updatedAt"] == EARLIER
