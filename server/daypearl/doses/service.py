from daypearl.doses.models import DoseRow
from daypearl.doses.schemas import Dose
from daypearl.sync.repository import RecordRepository

dose_repository = RecordRepository(DoseRow, Dose)
