from daypearl.packs.models import PackRow
from daypearl.packs.schemas import Pack
from daypearl.sync.repository import RecordRepository

pack_repository = RecordRepository(PackRow, Pack)
