import numpy as np
from hypothesis import given
from hypothesis import strategies as st

from remaison.imaging.chroma import compute_chroma_mismatch
from remaison.imaging.light import convert_from_log_color, convert_to_log_color, decode_light, encode_light

lights = st.tuples(*[st.floats(0.001, 3)] * 3).map(np.array)


def test_encoding_decoded_light_restores_every_code_value():
    code_values = np.arange(256, dtype=np.uint8)[None]
    np.testing.assert_allclose(encode_light(decode_light(code_values)), code_values, atol=0.51)


@given(lights)
def test_log_color_converts_back_to_the_same_light(light):
    np.testing.assert_allclose(convert_from_log_color(convert_to_log_color(light)), light, rtol=1e-5)


@given(lights, st.floats(0.1, 10))
def test_shading_causes_no_chroma_mismatch(light, shading):
    assert compute_chroma_mismatch(light * shading, light) < 0.001
