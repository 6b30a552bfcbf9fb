from datetime import UTC, datetime
from uuid import UUID

from hypothesis import given
from hypothesis import strategies as st

from daypearl.doses.schemas import Dose, DoseInput
from daypearl.entries.schemas import Entry, EntryInput
from daypearl.sync.merge import merge_record
from tests.support import (
    EARLIER,
    EMPTY_ENTRY_FIELDS,
    EPOCH,
    LATER,
    LATEST,
    RECORD_ID,
    build_dose,
    build_entry,
)


def merge_bodies(schema, input_schema, bodies):
    record = None
    for body in bodies:
        record = merge_record(schema, UUID(RECORD_ID), record, input_schema.model_validate(body))
    return record.model_dump(mode="json", by_alias=True)


def merge_entries(*bodies):
    return merge_bodies(Entry, EntryInput, bodies)


def merge_doses(*bodies):
    return merge_bodies(Dose, DoseInput, bodies)


def test_later_value_wins():
    merged = merge_entries(build_entry(note="stored"), build_entry(note="new", updatedAt=LATER))

    assert merged["note"] == "new"


def test_earlier_value_loses():
    merged = merge_entries(build_entry(note="stored", updatedAt=LATER), build_entry(note="new"))

    assert merged["note"] == "stored"


def test_stored_value_wins_a_tie():
    assert merge_entries(build_entry(note="stored"), build_entry(note="new"))["note"] == "stored"


def test_timestamps_are_compared_as_instants_whatever_their_offset():
    earlier = build_entry(note="new", fieldUpdatedAt={"note": "2027-02-01T12:00:00+05:00"})

    assert merge_entries(build_entry(note="stored"), earlier)["note"] == "stored"


def test_edits_to_different_fields_both_survive():
    phone = build_entry(moods=["happy"], note="", fieldUpdatedAt={"moods": LATER})
    tablet = build_entry(moods=[], note="tablet", fieldUpdatedAt={"note": EARLIER})

    merged = merge_entries(phone, tablet)

    assert (merged["moods"], merged["note"]) == (["happy"], "tablet")


def test_epoch_timestamp_wins_over_a_field_with_no_timestamp():
    imported = build_entry(flow="heavy", fieldUpdatedAt={"flow": EPOCH})

    assert merge_entries(build_entry(fieldUpdatedAt={"note": LATER}), imported)["flow"] == "heavy"


def test_unlisted_fields_of_a_new_record_take_their_defaults():
    merged = merge_entries(build_entry(fieldUpdatedAt={}))

    assert merged.items() >= {**EMPTY_ENTRY_FIELDS, "fieldUpdatedAt": {}}.items()


def test_unlisted_field_with_no_default_takes_the_bodys_value_without_a_timestamp():
    merged = merge_doses(build_dose(dueAt=LATEST, fieldUpdatedAt={"takenAt": LATER}))

    assert (merged["dueAt"], merged["fieldUpdatedAt"]) == (LATEST, {"takenAt": LATER})


def test_unknown_timestamp_keys_are_ignored():
    merged = merge_entries(build_entry(fieldUpdatedAt={"note": LATER, "weight": LATER}))

    assert merged["fieldUpdatedAt"] == {"note": LATER}


def test_updated_at_is_the_maximum_seen():
    bodies = [build_entry(updatedAt=instant) for instant in (EARLIER, LATEST, LATER)]

    assert merge_entries(*bodies)["updatedAt"] == LATEST


def test_identity_is_not_merged():
    merged = merge_entries(build_entry(), build_entry(date="2027-03-03", updatedAt=LATER))

    assert merged["date"] == "2027-02-01"


def test_taken_at_and_source_merge_as_one_field():
    manual = build_dose(takenAt=LATEST, source="manual", fieldUpdatedAt={"takenAt": LATER})

    merged = merge_doses(build_dose(source="case"), manual)

    assert (merged["takenAt"], merged["source"]) == (LATEST, "manual")


@st.composite
def generate_edits(draw):
    """Edits with distinct timestamps, each of which sets some of the fields."""
    edits = []
    for second in draw(st.lists(st.integers(0, 10**9), min_size=1, max_size=6, unique=True)):
        instant = datetime.fromtimestamp(second, UTC).isoformat()
        values = {"note": str(second), "moods": [str(second)], "body": [str(second)]}
        timestamps = dict.fromkeys(draw(st.sets(st.sampled_from(sorted(values)))), instant)
        edits.append(build_entry(**values, updatedAt=instant, fieldUpdatedAt=timestamps))
    return edits


@given(generate_edits(), st.data())
def test_result_is_independent_of_order_and_duplicates(edits, data):
    redelivered_edits = data.draw(st.permutations(edits * 2))

    assert merge_entries(*redelivered_edits) == merge_entries(*edits)
