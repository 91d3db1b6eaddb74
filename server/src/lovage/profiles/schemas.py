from lovage.records.schemas import RecordInput, RecordOutput
from lovage.schemas import TimeOfDay, Timestamp

DEFAULT_RISK_TIME = "07:00"


class ProfileInput(RecordInput):
    risk_time: TimeOfDay = DEFAULT_RISK_TIME
    disclaimer_accepted_at: Timestamp
    is_risk_reminder_enabled: bool = True
    check_in_time: TimeOfDay = "20:00"
    is_check_in_reminder_enabled: bool = True


class Profile(ProfileInput, RecordOutput):
    pass
