from lovage.errors import ApiError


class AnalysisUnavailableError(ApiError):
    """A failure of Tesseract or the vision model, after which the same photo can be retried."""

    def __init__(self, component: str, cause: Exception) -> None:
        # Only the type is named, since the text of `cause` can hold an address or food names.
        message = f"{component} failed with {type(cause).__name__}"
        super().__init__(503, "analysis_unavailable", message)
