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
    """Calls `on_edit`, then raises `error` or returns `result`. By default it inverts the photo, ignoring the mask."""

    def __init__(self):
        self.requests = []
        self.on_edit = lambda request: None
        self.error = None
        self.result = None

    def edit_photo(self, request):
        self.requests.append(request)
        self.on_edit(request)
        if self.error is not None:
            raise self.error
        return self.result or ImageOps.invert(request.photo)
