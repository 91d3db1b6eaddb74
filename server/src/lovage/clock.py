"""The server's time source."""

from datetime import UTC, datetime


def truncate_to_milliseconds(timestamp: datetime) -> datetime:
    """Drop the precision that a phone cannot represent, so that both sides compare alike."""
    return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    return truncate_to_milliseconds(datetime.now(UTC))
