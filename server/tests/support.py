"""Request builders and helpers shared by the tests."""

import re
import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from uuid import uuid4

EMAIL = "ada@example.com"
PASSWORD = "correct-password"
NEW_PASSWORD = "replacement-password"
RECORD_ID = "11111111-1111-4111-8111-111111111111"
PACK_ID = "22222222-2222-4222-8222-222222222222"
EPOCH = "1970-01-01T00:00:00.000Z"
EARLIER = "2027-02-01T08:00:00.000Z"
LATER = "2027-02-01T09:00:00.000Z"
LATEST = "2027-02-01T10:00:00.000Z"
EMPTY_ENTRY_FIELDS = {
    "flow": None,
    "moods": [],
    "body": [],
    "sex": None,
    "conditionSymptoms": [],
    "note": "",
}


def build_entry(**overrides):
    return {
        "date": "2027-02-01",
        "flow": "light",
        "moods": ["calm"],
        "body": ["cramps"],
        "sex": {"activity": "protected", "libido": 2},
        "conditionSymptoms": [{"code": "aura", "intensity": 3}],
        "note": "Slept badly",
        "updatedAt": EARLIER,
        **overrides,
    }


def build_dose(**overrides):
    return {
        "packId": PACK_ID,
        "dayIndex": 0,
        "dueAt": "2027-02-01T21:00:00.000Z",
        "takenAt": "2027-02-01T21:05:00.000Z",
        "source": "case",
        "updatedAt": EARLIER,
        **overrides,
    }


def build_pill_type(**overrides):
    return {
        "id": "custom",
        "name": "My pill",
        "kind": "combination",
        "activeDays": 24,
        "placeboDays": 4,
        "isCustom": True,
        "breakType": "pill_free",
        "ruleSet": "combined",
        **overrides,
    }


def build_segment(**overrides):
    return {
        "firstDayIndex": 0,
        "reminderTime": "21:00",
        "timeZone": "Europe/Berlin",
        "changedAt": EARLIER,
        **overrides,
    }


def build_pack(**overrides):
    return {
        "pillTypeId": "custom",
        "pillType": build_pill_type(),
        "startDate": "2027-02-01",
        "reminderTimes": ["21:00", "22:00"],
        "packsOnHand": 2,
        "refillAlertDaysBefore": 5,
        "status": "active",
        "scheduleSegments": [build_segment()],
        "trackingStartDate": "2027-02-03",
        "endDate": "2027-02-28",
        "previousPackId": PACK_ID,
        "previousDueAt": "2027-01-31T20:00:00.000Z",
        "startedAt": EARLIER,
        "updatedAt": EARLIER,
        **overrides,
    }


def build_profile(**overrides):
    return {
        "homeTimeZone": "America/Phoenix",
        "travelMode": "home",
        "enabledConditions": ["migraine"],
        "updatedAt": EARLIER,
        **overrides,
    }


ENTRY_PATH = f"/entries/{RECORD_ID}"
DOSE_PATH = f"/doses/{RECORD_ID}"
PACK_PATH = f"/packs/{RECORD_ID}"
BUILDERS_BY_PATH = {
    ENTRY_PATH: build_entry,
    DOSE_PATH: build_dose,
    PACK_PATH: build_pack,
    "/profile": build_profile,
}


@dataclass
class Account:
    """Sends requests with one bearer token."""

    client: object
    token: str

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", "Content-Type": "application/json"}
        return self.client.request(method, path, headers=headers, **options)

    def put_record(self, path, body):
        return self.request("PUT", path, json=body).raise_for_status().json()

    def create_entry(self, **overrides):
        return self.put_record(f"/entries/{uuid4()}", build_entry(**overrides))

    def put_every_record_type(self):
        for path, build_record in BUILDERS_BY_PATH.items():
            self.put_record(path, build_record())

    def get_changes(self, since=0):
        return self.request("GET", f"/changes?since={since}").raise_for_status().json()

    def is_authenticated(self):
        return self.request("GET", "/changes").status_code == 200


def post_register(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/register", json={"email": email, "password": password})


def post_login(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def post_forgot(client, email=EMAIL):
    return client.post("/auth/forgot", json={"email": email})


def post_reset(client, code, email=EMAIL):
    return client.post("/auth/reset", json={"email": email, "code": code, "password": NEW_PASSWORD})


def register_account(client, email=EMAIL):
    return Account(client, post_register(client, email).raise_for_status().json()["token"])


def get_error_fields(response):
    return [error["field"] for error in response.json()["fieldErrors"]]


def extract_reset_code(text):
    return re.search(r"Your code is (\d{8})", text)[1]


def run_concurrently(operation, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(operation, arguments))


def wait_until(condition, timeout_seconds=30):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {timeout_seconds} s")
        time.sleep(0.02)


def count_rows(database, table_name):
    return database.execute(f"SELECT count(*) FROM {table_name}").fetchone()[0]


@dataclass
class FakeMailer:
    bodies: list = field(default_factory=list)

    def send_mail(self, recipient, subject, body):
        self.bodies.append(body)
