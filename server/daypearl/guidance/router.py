from pathlib import Path

from fastapi import APIRouter

from daypearl.guidance.schemas import GuidanceTable

GUIDANCE_TABLE = GuidanceTable.model_validate_json(
    Path(__file__).with_name("table.json").read_bytes()
)

router = APIRouter(tags=["guidance"])


@router.get("/guidance")
async def get_guidance() -> GuidanceTable:
    """Return the missed-pill rule table."""
    return GUIDANCE_TABLE
