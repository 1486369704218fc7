"""The rules that span several columns. They apply to a record after a change is merged into it."""

import uuid
from collections.abc import Callable
from dataclasses import dataclass

from sekimap.sync.geometry import validate_geometry
from sekimap.sync.rows import Row


@dataclass(frozen=True)
class Rule:
    """`validate` reads only `column_names`. Its `ValueError` is reported for `field_name`."""

    field_name: str
    column_names: tuple[str, ...]
    validate: Callable[[Row], None]


def validate_survey_period(project: Row) -> None:
    if project["survey_to"] is not None and project["survey_to"] < project["survey_from"]:
        raise ValueError("must not precede surveyFrom")


def validate_sampling(part: Row) -> None:
    if part["planned_action"] == "sample" and part["sample_count"] < 1:
        raise ValueError("must be at least 1 when plannedAction is sample")


def validate_level(part: Row) -> None:
    if part["level"] is None and part["judgement"] in ("present", "deemedPresent"):
        raise ValueError("is required when judgement is present or deemedPresent")


def validate_shape_points(shape: Row) -> None:
    validate_geometry(shape["kind"], shape["points"])


def validate_shape_text(shape: Row) -> None:
    if shape["kind"] == "text" and not shape["text"]:
        raise ValueError("is required when kind is text")


def validate_gov_report_id(gov_report: Row) -> None:
    if gov_report["project_id"] != gov_report["id"]:
        raise ValueError("must equal entityId")


def validate_sample_id(sample: Row) -> None:
    expected_id = uuid.uuid5(uuid.UUID(sample["project_id"]), sample["sample_id"])
    if sample["id"] != str(expected_id):
        raise ValueError("entityId must be the UUIDv5 of sampleId in namespace projectId")


PROJECT_RULES = (Rule("surveyTo", ("survey_from", "survey_to"), validate_survey_period),)
PART_RULES = (
    Rule("sampleCount", ("planned_action", "sample_count"), validate_sampling),
    Rule("level", ("judgement", "level"), validate_level),
)
SHAPE_RULES = (
    Rule("points", ("kind", "points"), validate_shape_points),
    Rule("text", ("kind", "text"), validate_shape_text),
)
GOV_REPORT_RULES = (Rule("projectId", ("id", "project_id"), validate_gov_report_id),)
SAMPLE_RULES = (Rule("sampleId", ("id", "project_id", "sample_id"), validate_sample_id),)


def find_rule_errors(rules: tuple[Rule, ...], row: Row) -> dict[str, str]:
    """Returns the messages of the rules that `row` breaks, by field name."""
    messages = {}
    for rule in rules:
        try:
            rule.validate(row)
        except ValueError as error:
            messages[rule.field_name] = str(error)
    return messages
