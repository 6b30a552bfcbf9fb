"""Replaces one value of a valid request with arbitrary JSON, and expects no server error."""

import json
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support import BUILDERS_BY_PATH, EARLIER, PASSWORD, RECORD_ID, build_entry

# The examples of one test share its account and database.
shared_fixture_settings = settings(
    deadline=None, derandomize=True, suppress_health_check=list(HealthCheck)
)

arbitrary_text = st.text(st.characters() | st.sampled_from(["\x00", "\ud800", "\\", "'"]))
arbitrary_instants = st.builds(
    lambda instant, offset: instant.isoformat() + offset,
    st.datetimes(),
    st.sampled_from(["", "Z", "+23:59", "-23:59"]),
)
arbitrary_scalars = st.one_of(
    st.none(),
    st.booleans(),
    st.integers(),
    st.floats(),
    arbitrary_text,
    arbitrary_instants,
    st.dates().map(str),
)
arbitrary_json = arbitrary_scalars | st.recursive(
    arbitrary_scalars,
    lambda children: st.lists(children) | st.dictionaries(arbitrary_text, children),
    max_leaves=4,
)


@st.composite
def replace_one_value(draw, value):
    if not isinstance(value, dict | list) or draw(st.integers(0, 7)) == 7:
        return draw(arbitrary_json)
    key = draw(st.sampled_from(list(value) if isinstance(value, dict) else range(len(value))))
    replaced = value.copy()
    replaced[key] = draw(replace_one_value(value[key]))
    return replaced


@pytest.mark.parametrize("path", BUILDERS_BY_PATH)
@settings(shared_fixture_settings, max_examples=150)
@given(data=st.data())
def test_put_stores_or_rejects_any_body(account, path, data):
    body = data.draw(replace_one_value(BUILDERS_BY_PATH[path]()))

    response = account.request(
        "PUT", path.replace(RECORD_ID, str(uuid4())), content=json.dumps(body)
    )

    assert response.status_code in {200, 422}


@settings(shared_fixture_settings, max_examples=150)
@given(
    replace_one_value({"entries": [build_entry(id=RECORD_ID, fieldUpdatedAt={"note": EARLIER})]})
)
def test_batch_stores_or_rejects_any_body(account, body):
    response = account.request("POST", "/entries/batch", content=json.dumps(body))

    assert response.status_code in {200, 422}


@pytest.mark.parametrize("action", ["register", "login", "forgot", "reset"])
@settings(shared_fixture_settings, max_examples=50)
@given(replace_one_value({"email": "new@example.com", "password": PASSWORD, "code": "12345678"}))
def test_auth_route_never_answers_with_a_server_error(account, action, body):
    assert account.request("POST", f"/auth/{action}", content=json.dumps(body)).status_code < 500


@settings(shared_fixture_settings, max_examples=100)
@given(st.dictionaries(st.sampled_from(["updatedAt", "date"]), st.text() | arbitrary_instants))
def test_delete_never_answers_with_a_server_error(account, parameters):
    assert account.request("DELETE", f"/entries/{RECORD_ID}", params=parameters).status_code < 500
