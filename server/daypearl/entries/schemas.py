import datetime
from typing import Annotated, ClassVar, Literal
from uuid import UUID

from pydantic import Field, SkipValidation, StringConstraints

from daypearl.errors import ErrorResponse
from daypearl.field_types import WITHOUT_NUL, CodeInput, DateInput, InstantInput
from daypearl.schemas import ApiModel
from daypearl.sync.schemas import IdentifiedRecordInput, Record

MAX_NOTE_LENGTH = 2000
MAX_CODE_COUNT = 200
MAX_BATCH_BYTES = 512_000
# More valid entries than this cannot fit in MAX_BATCH_BYTES.
MAX_BATCH_ENTRY_COUNT = 6000

Flow = Literal["none", "spotting", "light", "medium", "heavy"]
SexActivity = Literal["none", "protected", "unprotected"]
LevelInput = Annotated[int, Field(strict=True, ge=1, le=3)]


class Sex(ApiModel):
    activity: SexActivity | None
    libido: int | None


class ConditionSymptom(ApiModel):
    code: str
    intensity: int


class Entry(Record):
    id: UUID
    date: datetime.date
    flow: Flow | None
    moods: list[str]
    body: list[str]
    sex: Sex | None
    condition_symptoms: list[ConditionSymptom]
    note: str


class SexInput(ApiModel):
    activity: SexActivity | None = None
    libido: LevelInput | None = None


class ConditionSymptomInput(ApiModel):
    code: CodeInput
    intensity: LevelInput


class EntryInput(IdentifiedRecordInput):
    merged_fields: ClassVar = {
        "flow": ("flow",),
        "moods": ("moods",),
        "body": ("body",),
        "sex": ("sex",),
        "conditionSymptoms": ("condition_symptoms",),
        "note": ("note",),
    }

    date: DateInput
    flow: Flow | None = None
    moods: list[CodeInput] = Field(default=[], max_length=MAX_CODE_COUNT)
    body: list[CodeInput] = Field(default=[], max_length=MAX_CODE_COUNT)
    sex: SexInput | None = None
    condition_symptoms: list[ConditionSymptomInput] = Field(default=[], max_length=MAX_CODE_COUNT)
    note: Annotated[str, StringConstraints(max_length=MAX_NOTE_LENGTH), WITHOUT_NUL] = ""


class EntryDeletionInput(ApiModel):
    updated_at: InstantInput | None = None


class BatchEntryInput(EntryInput):
    id: UUID


class EntryBatchRequest(ApiModel):
    # The service validates each entry separately, so that one invalid entry fails alone.
    entries: list[SkipValidation[BatchEntryInput]] = Field(max_length=MAX_BATCH_ENTRY_COUNT)


class EntryBatchResult(ApiModel):
    id: UUID | None = Field(description="Null when the entry has no valid id.")
    status: Literal[200, 422]
    entry: Entry | None = None
    error: ErrorResponse | None = None


class EntryBatchResponse(ApiModel):
    results: list[EntryBatchResult]
