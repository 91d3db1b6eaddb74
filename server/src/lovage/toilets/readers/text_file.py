from pathlib import Path

from bs4.dammit import UnicodeDammit

# In order of preference, for a file with no byte order mark. Excel saves CSV as Windows-1252.
ENCODINGS = ["utf-8", "windows-1252"]


def read_text(path: Path) -> str:
    return UnicodeDammit(path.read_bytes(), user_encodings=ENCODINGS).unicode_markup or ""
