"""Enumerated values, shared by the check constraints and the request schemas."""

from typing import Literal

CompanyType = Literal["owner", "partner"]
Role = Literal["admin", "surveyor", "partner"]
Structure = Literal["wood", "steel", "RC", "SRC", "other"]
ActiveProjectStatus = Literal["planning", "surveying", "reporting", "submitted"]
ProjectStatus = Literal[ActiveProjectStatus, "archived"]
PlannedAction = Literal["visual", "sample"]
Judgement = Literal["unsurveyed", "present", "absent", "deemedPresent", "pendingAnalysis"]
EvidenceType = Literal["documents", "visual", "analysis", "certificate", "manufactureDate"]
Level = Literal[1, 2, 3]
QuantityUnit = Literal["m2", "m", "m3", "kg", "piece"]
ShapeKind = Literal["line", "rect", "polygon", "arrow", "text", "impact"]
WorkType = Literal["demolition", "renovation", "repair"]
ReportKind = Literal["prelim", "prelimAlt", "analysisRequest", "govCsv", "exchange"]
SampleResult = Literal["detected", "notDetected"]
AsbestosType = Literal[
    "chrysotile", "amosite", "crocidolite", "tremolite", "actinolite", "anthophyllite"
]
Operation = Literal["create", "update", "delete", "restore"]
ChangeStatus = Literal["applied", "conflict", "forbidden", "invalid"]
Language = Literal["en", "ja"]
DeliveryState = Literal["queued", "sent", "failed"]
