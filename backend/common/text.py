import unicodedata


def normalize_text(text: str) -> str:
    """Return text in upper case, with ASCII hyphens, single spaces and no invisible formatting characters."""
    characters = (
        "-" if unicodedata.category(character) == "Pd" else character
        for character in unicodedata.normalize("NFKC", text)
        if unicodedata.category(character) != "Cf"
    )
    return " ".join("".join(characters).upper().split())
