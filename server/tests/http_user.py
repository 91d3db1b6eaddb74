"""A signed-in client of a server in another process."""

from uuid import uuid4

import httpx

from tests.api_user import PASSWORD, build_record


class HttpUser(httpx.Client):
    def __init__(self, base_url, **options):
        super().__init__(base_url=base_url, timeout=30, trust_env=False, **options)
        self.email = f"{uuid4().hex}@example.com"
        self.credentials = {"email": self.email, "password": PASSWORD}
        session = self.post("/auth/signup", json=self.credentials).raise_for_status().json()
        self.id = session["user"]["id"]
        self.token = session["token"]
        self.headers["Authorization"] = f"Bearer {self.token}"

    def create_record(self, collection, **fields):
        response = self.put(f"/{collection}/{uuid4()}", json=build_record(collection, **fields))
        return response.raise_for_status().json()

    def upload_file(self, content):
        return self.post("/media", files={"file": content})
