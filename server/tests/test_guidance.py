import json
from importlib.resources import files
from typing import get_args

import pytest

from daypearl.guidance.router import GUIDANCE_TABLE
from daypearl.packs.schemas import RuleSetName


def test_table_is_served_unchanged_without_a_token(client):
    source = files("daypearl.guidance").joinpath("table.json").read_text("utf-8")

    response = client.get("/guidance")

    assert response.status_code == 200
    assert response.json() == json.loads(source)


def test_table_covers_every_rule_set():
    assert set(GUIDANCE_TABLE.rule_sets) == set(get_args(RuleSetName))


@pytest.mark.parametrize(
    ("rule_set_name", "max_threshold_hours", "min_backup_days", "max_missed_count"),
    [
        ("combined", 24, 7, 2),
        ("progestin_only", 3, 2, 1),
        ("desogestrel_only", 3, 2, 1),
        ("drospirenone_only", 3, 2, 1),
        ("estradiol_valerate", 12, 9, 1),
    ],
)
def test_rule_set_is_no_less_cautious_than_documented(
    rule_set_name, max_threshold_hours, min_backup_days, max_missed_count
):
    rule_set = GUIDANCE_TABLE.rule_sets[rule_set_name]

    assert rule_set.miss_threshold_hours <= max_threshold_hours
    assert rule_set.backup_days >= min_backup_days
    assert rule_set.backup_from_missed_count <= max_missed_count
