from pydantic import Field

from daypearl.doses.schemas import Dose
from daypearl.entries.schemas import Entry
from daypearl.packs.schemas import Pack
from daypearl.profile.schemas import Profile
from daypearl.schemas import ApiModel


class ChangesPage(ApiModel):
    profile: Profile | None = Field(description="Null when unchanged. Always present for since=0.")
    packs: list[Pack]
    doses: list[Dose]
    entries: list[Entry]
    cursor: int = Field(description="The since parameter of the next request.")
    has_more: bool
