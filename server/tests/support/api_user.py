import io
from uuid import uuid4

from PIL import Image

from tests.support.images import create_jpeg, create_mask_png

OPTIONS_BY_TOOL = {
    "interior": {"roomType": "bedroom", "style": "japandi", "palette": "sage"},
    "exterior": {"style": "craftsman", "palette": "earth"},
    "garden": {"style": "zen"},
    "furnish": {"roomType": "office", "style": "modern"},
    "paint": {"colorHex": "#24384F", "finish": "matte"},
    "replace": {"replacementText": "a brass floor lamp"},
}


def read_json(response, expected_status=200):
    assert response.status_code == expected_status, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json()["code"]


class ApiUser:
    """A signed-in user of the dev API. `client` is a TestClient or an httpx.Client."""

    def __init__(self, client, subscription_status="active", email=None):
        self.client = client
        self.email = email or f"{uuid4().hex}@example.com"
        self.tokens = read_json(
            client.post("/dev/login", json={"email": self.email, "subscriptionStatus": subscription_status})
        )
        self.headers = {"Authorization": f"Bearer {self.tokens['accessToken']}"}

    def get(self, path, **options):
        return self.client.get(path, headers=self.headers, **options)

    def post(self, path, **options):
        return self.client.post(path, headers=self.headers, **options)

    def delete(self, path):
        return self.client.delete(path, headers=self.headers)

    def log_out(self):
        return self.client.post("/auth/logout", json={"refreshToken": self.tokens["refreshToken"]})

    def post_photo(self, content=None, origin="library"):
        content = create_jpeg() if content is None else content
        return self.post("/photos", files={"file": ("photo.jpg", content, "image/jpeg")}, data={"origin": origin})

    def post_mask(self, photo, content=None):
        content = create_mask_png((photo["width"], photo["height"])) if content is None else content
        return self.post("/masks", files={"file": ("mask.png", content)}, data={"sourcePhotoId": photo["id"]})

    def upload_photo(self, content=None):
        return read_json(self.post_photo(content), 201)

    def create_example_photo(self, example_key="interior-1"):
        return read_json(self.post("/photos/from-example", json={"exampleKey": example_key}), 201)

    def create_design_photo(self, design):
        return read_json(self.post("/photos/from-design", json={"designId": design["id"]}), 201)

    def build_request(self, tool="interior", photo=None, **options):
        """Upload what the tool needs, and return a body for POST /designs."""
        photo = photo or self.upload_photo()
        request = {"tool": tool, "sourcePhotoId": photo["id"], "options": OPTIONS_BY_TOOL[tool] | options}
        if tool in ("paint", "replace"):
            request["maskId"] = read_json(self.post_mask(photo), 201)["id"]
        return request

    def create_design(self, request=None):
        return read_json(self.post("/designs", json=request or self.build_request()), 201)

    def get_design(self, design):
        return read_json(self.get(f"/designs/{design['id']}"))

    def cancel_design(self, design):
        return read_json(self.post(f"/designs/{design['id']}/cancel"))

    def delete_design(self, design):
        assert self.delete(f"/designs/{design['id']}").status_code == 204

    def generate_design(self, services, request=None):
        """Create a design, run it in this process, and return its final state."""
        design = self.create_design(request)
        services.queue.run_all(services)
        return self.get_design(design)

    def download_image(self, storage_key):
        response = self.get(f"/files/{storage_key}")
        assert response.status_code == 200, response.text
        return Image.open(io.BytesIO(response.content))
