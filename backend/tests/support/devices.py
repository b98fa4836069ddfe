from uuid import uuid4

from tests.support.courses import build_course

PASSWORD = "correct horse"


class Device:
    """A signed-in client of the API."""

    def __init__(self, client, auth_response):
        body = auth_response.raise_for_status().json()
        self.client = client
        self.token = body["token"]
        self.refresh_token = body["refreshToken"]
        self.user_id = body["user"]["id"]
        self.email = body["user"]["email"]

    def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return self.client.request(method, path, headers=headers, **options)

    def refresh_access_token(self):
        return self.client.post("/auth/refresh", json={"refreshToken": self.refresh_token})

    def put_course(self, course, **overrides):
        """Send course, by default based on its own version."""
        body = {**course, "baseVersion": course.get("version", 0), "revisionId": None, **overrides}
        return self.send_request("PUT", f"/courses/{course['id']}", json=body)

    def create_course(self, **overrides):
        return self.put_course(build_course(**overrides), **overrides).raise_for_status().json()

    def pull_page(self, **parameters):
        return self.send_request("GET", "/courses", params=parameters).raise_for_status().json()

    def pull_titles(self, **parameters):
        return [course["title"] for course in self.pull_page(**parameters)["courses"]]

    def put_thumbnail(self, course, content):
        path = f"/courses/{course['id']}/thumbnail"
        return self.send_request(
            "PUT", path, content=content, headers={"Content-Type": "image/png"}
        )

    def create_share_token(self, course, kind="full"):
        response = self.send_request("PUT", f"/courses/{course['id']}/shares/{kind}")
        return response.raise_for_status().json()["token"]

    def revoke_share_link(self, course, kind="full"):
        self.send_request("DELETE", f"/courses/{course['id']}/shares/{kind}").raise_for_status()

    def change_password(self, current_password=PASSWORD):
        body = {"currentPassword": current_password, "newPassword": "new password"}
        return self.send_request("POST", "/account/password", json=body)

    def delete_account(self, password=PASSWORD):
        return self.send_request("POST", "/account/deletion", json={"password": password})


def generate_email():
    return f"user-{uuid4().hex[:12]}@example.com"


def post_registration(client, **overrides):
    body = {"email": generate_email(), "password": PASSWORD, "units": "m", "language": "en"}
    return client.post("/auth/register", json={**body, **overrides})


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def register_device(client, **overrides):
    return Device(client, post_registration(client, **overrides))


def get_error(response):
    return response.status_code, response.json()["code"]
