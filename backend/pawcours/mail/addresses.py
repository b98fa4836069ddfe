import re
import unicodedata

import idna

# The characters that the HTML standard allows before the "@".
LOCAL_PART_PATTERN = re.compile(r"[a-z0-9.!#$%&'*+/=?^_`{|}~-]+")
# Mail libraries decode an RFC 2047 encoded word, which turns the address into another one.
ENCODED_WORD_PREFIX = "=?"


def remove_invisible_characters(text: str) -> str:
    """Remove the zero-width and direction marks that come with pasted text."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def normalize_email(text: str) -> str:
    """Return the address in lower case with its domain in Unicode, or raise ValueError."""
    local_part, _, domain = remove_invisible_characters(text).strip().lower().rpartition("@")
    if not LOCAL_PART_PATTERN.fullmatch(local_part) or ENCODED_WORD_PREFIX in local_part:
        raise ValueError("must be an email address with a plain ASCII local part")
    # A browser submits müller.de as xn--mller-kva.de, and a phone as it was typed.
    return f"{local_part}@{idna.decode(idna.encode(domain, uts46=True)).removesuffix('.')}"


def encode_email(email: str) -> str:
    """Return a normalised address in ASCII, which every SMTP server accepts."""
    local_part, _, domain = email.rpartition("@")
    return f"{local_part}@{idna.encode(domain).decode()}"
