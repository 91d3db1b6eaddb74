from pathlib import Path

import charset_normalizer

from lovage.toilets.readers.results import ToiletImportError

# The encodings in which spreadsheets save text.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def read_text(path: Path) -> str:
    match = charset_normalizer.from_path(path, cp_isolation=ENCODINGS, threshold=1).best()
    if match is None:
        raise ToiletImportError("the file must be text in UTF-8, UTF-16 or Windows-1252")
    return str(match)
