from PIL import ImageOps

from remaison.generation.task import generate_design


class ManualQueue:
    """Holds designs until the test runs them in its own process."""

    def __init__(self):
        self.design_ids = []

    def enqueue(self, design):
        self.design_ids.append(design.id)

    def run_all(self, services):
        while self.design_ids:
            generate_design(services, self.design_ids.pop(0))


class ScriptedImageModel:
    """Inverts the whole photo, ignoring the mask. A test can set `on_edit` to act, raise or return another image."""

    def __init__(self):
        self.requests = []
        self.on_edit = lambda request: None

    def edit_photo(self, request):
        self.requests.append(request)
        return self.on_edit(request) or ImageOps.invert(request.photo)
