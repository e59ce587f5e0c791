"""The ImageModel of the Paint tool. A generative model cannot match a hex value, so this one computes it."""

import numpy as np
from PIL import Image

from remaison.designs.options import Finish
from remaison.generation.image_model import EditRequest, ImageModelError
from remaison.imaging.paint.finishes import GLOSS, MATTE, SATIN
from remaison.imaging.paint.renderer import render_paint

SHEENS = {Finish.MATTE: MATTE, Finish.SATIN: SATIN, Finish.GLOSS: GLOSS}


class PaintImageModel:
    def edit_photo(self, request: EditRequest) -> Image.Image:
        color_hex, finish = request.options.color_hex, request.options.finish
        if request.mask is None or color_hex is None or finish is None:
            raise ImageModelError("a Paint request needs mask, options.color_hex and options.finish")
        return Image.fromarray(render_paint(np.asarray(request.photo), request.mask, color_hex, SHEENS[finish]))
