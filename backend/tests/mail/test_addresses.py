import pytest

from pawcours.mail.addresses import normalize_email


@pytest.mark.parametrize(
    ("text", "expected_email"),
    [
        ("O'Neil+club@Example.com", "o'neil+club@example.com"),
        ("\u00a0kim@example.com\n", "kim@example.com"),
        ("\u202akim@example.com\u202c\u200b", "kim@example.com"),
        ("kim@example.com. ", "kim@example.com"),
        ("kim@MÜLLER.example", "kim@müller.example"),
        ("kim@mu\u0308ller.example", "kim@müller.example"),
        ("kim@xn--mller-kva.example", "kim@müller.example"),
    ],
)
def test_spellings_of_an_address_are_normalized(text, expected_email):
    assert normalize_email(text) == expected_email
