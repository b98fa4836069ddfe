import pytest

from dev.minimal_site import write_minimal_site


@pytest.fixture
def site(create_client, tmp_path):
    write_minimal_site(tmp_path / "web")
    return create_client(web_directory=tmp_path / "web")


@pytest.mark.parametrize(
    "path",
    [
        "/",
        "/sign-in",
        "/forgot-password",
        "/reset-password/abc",
        "/new",
        "/course/abc",
        "/course/abc/build",
        "/compare/abc/def",
        "/deleted",
        "/import",
        "/settings",
    ],
)
def test_page_url_serves_the_app(site, path):
    response = site.get(path)

    assert response.status_code == 200
    assert 'id="root"' in response.text


@pytest.mark.parametrize("path", ["/unknown", "/s/revoked", "/a%00b", "/" + "x" * 300])
def test_unknown_url_serves_the_app_with_status_404(site, path):
    response = site.get(path)

    assert response.status_code == 404
    assert 'id="root"' in response.text


def test_api_routes_take_precedence(site):
    assert site.get("/courses").json()["code"] == "invalid_token"


def test_file_outside_the_web_directory_is_not_served(site, tmp_path):
    (tmp_path / "private.txt").write_text("private")

    assert site.get("/%2e%2e/private.txt").status_code == 404


@pytest.mark.parametrize(
    ("path", "expected_header"),
    [
        ("/", "no-cache"),
        ("/icon.png", "no-cache"),
        ("/_expo/static/index-1a2b.js", "public, max-age=31536000, immutable"),
        ("/assets/font-3c4d.ttf", "public, max-age=31536000, immutable"),
        ("/_expo/static/missing.js", "no-store"),
    ],
)
def test_only_hashed_files_are_cached_permanently(site, path, expected_header):
    assert site.get(path).headers["Cache-Control"] == expected_header


def test_script_is_compressed_once(site):
    response = site.get("/_expo/static/index-1a2b.js")

    assert response.headers["Content-Encoding"] == "gzip"
    assert response.text.startswith("console.log")


def test_content_security_policy_allows_only_scripts_of_the_site(site):
    assert "script-src 'self';" in site.get("/").headers["Content-Security-Policy"]


def test_page_with_a_token_sends_no_referrer(site):
    assert site.get("/reset-password/abc").headers["Referrer-Policy"] == "no-referrer"


def test_share_page_previews_the_title_and_thumbnail(site, device, course):
    token = device.create_share_token(course)

    html = site.get(f"/s/{token}").text

    assert '"og:title" content="Original"' in html
    assert f'"og:image" content="https://pawcours.example/shares/{token}/preview.png"' in html


def test_crew_page_previews_the_app_icon(site, device, course):
    html = site.get(f"/s/{device.create_share_token(course, 'crew')}").text

    assert '"og:image" content="https://pawcours.example/icon.png"' in html


def test_markup_in_a_title_stays_text(site, device):
    course = device.create_course(title='"></title><b>\\1&')

    html = site.get(f"/s/{device.create_share_token(course)}").text

    escaped_title = "&quot;&gt;&lt;/title&gt;&lt;b&gt;\\1&amp;"
    assert f"<title>{escaped_title}</title>" in html
    assert f'"og:title" content="{escaped_title}"' in html
    assert "<b>" not in html
