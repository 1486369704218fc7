"""Seeded, generated requests never cause a server error."""

from typing import Any

import pytest
import schemathesis
from flask import Flask
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from sekimap.openapi import OPENAPI_PATH, render_openapi
from sekimap.sync.entities import ENTITY_BY_NAME
from tests.support.companies import OwnerCompany, SurveyProject
from tests.support.devices import Device, build_bearer_header
from tests.support.payloads import build_change

QUICK_SETTINGS = settings(
    max_examples=25,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
JSON_VALUES = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats()
    | st.text(st.characters())
    | st.uuids().map(str),
    lambda values: st.lists(values, max_size=3) | st.dictionaries(st.text(), values, max_size=3),
    max_leaves=5,
)

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=1))


def test_openapi_file_is_current() -> None:
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()


@schema.parametrize()
@QUICK_SETTINGS
def test_request_from_the_openapi_file(case: schemathesis.Case, app: Flask, admin: Device) -> None:
    response = case.call(app=app, headers=build_bearer_header(admin.access_token))

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])


@pytest.mark.parametrize("entity", ENTITY_BY_NAME)
@settings(QUICK_SETTINGS, max_examples=10)
@given(value=JSON_VALUES)
def test_arbitrary_field_value_blocks_no_other_change(
    company: OwnerCompany, entity: str, value: Any
) -> None:
    project: SurveyProject = company.create_project()
    record = project.build_create(entity)
    changes = []
    for field in ENTITY_BY_NAME[entity].column_names_by_field:
        create = project.build_create(entity)
        create["payload"][field] = value
        changes += [create, build_change(entity, record["entityId"], "update", {field: value})]

    results = company.admin.push(record, *changes, project.build_create("client"))

    assert results[-1]["status"] == "applied"
