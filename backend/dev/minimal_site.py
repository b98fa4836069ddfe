from pathlib import Path

FILES = {
    "index.html": '<html><head><title>Pawcours</title></head><body id="root"></body></html>',
    "icon.png": "icon",
    "_expo/static/index-1a2b.js": "console.log('Pawcours');\n" * 100,
    "assets/font-3c4d.ttf": "font",
}


def write_minimal_site(web_directory: Path) -> None:
    """Write a site with the layout of Expo's export, so that the server's checks need no Node."""
    for name, content in FILES.items():
        file = web_directory / name
        file.parent.mkdir(parents=True, exist_ok=True)
        file.write_text(content)
