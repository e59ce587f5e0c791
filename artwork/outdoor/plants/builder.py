"""Accumulates the leaves, blades and stems of one plant into a vertex-colored mesh."""

import bpy
import numpy as np
from bpy.types import Mesh
from numpy.typing import ArrayLike, NDArray

from artwork.geometry.meshes import build_grid_faces
from artwork.outdoor.materials import COLOR_ATTRIBUTE, create_foliage_material
from artwork.outdoor.plants.sampling import UP, FloatArray, normalize_vectors, sample_directions, sample_uniform

LEAF_TRANSLUCENCY = 0.35
# A folded hexagon as a 2 x 3 grid of (along, across, normal) coordinates.
LEAF_GRID = np.array(
    [[(0.27, -0.5, 0.1), (0, 0, 0), (0.27, 0.5, 0.1)], [(0.66, -0.42, 0.06), (1, 0, -0.08), (0.66, 0.42, 0.06)]]
)


class PlantBuilder:
    def __init__(self) -> None:
        self._vertices: list[FloatArray] = []
        self._colors: list[FloatArray] = []
        self._quads: list[NDArray[np.int64]] = []

    def add_grids(self, points: FloatArray, colors: FloatArray, translucency: float = 0) -> None:
        """Add quad grids of shape (grid, row, column, xyz); `colors` broadcasts to that shape."""
        grid_count, row_count, column_count, _ = points.shape
        offsets = sum(map(len, self._vertices)) + np.arange(grid_count) * row_count * column_count
        self._quads.append((offsets[:, None, None] + build_grid_faces(row_count, column_count)).reshape(-1, 4))
        self._vertices.append(points.reshape(-1, 3))
        rgb = np.broadcast_to(colors, points.shape).reshape(-1, 3)
        self._colors.append(np.column_stack([rgb, np.full(len(rgb), translucency)]))

    def add_leaves(
        self,
        bases: FloatArray,
        normals: FloatArray,
        length: float,
        colors: FloatArray,
        aspect: float = 0.6,
        axes: FloatArray | None = None,
        translucency: float = LEAF_TRANSLUCENCY,
    ) -> None:
        """Add one leaf per base. It points along its row of `axes`, or in a random direction across its normal."""
        leaf_count = len(bases)
        if axes is None:
            axes = np.cross(normals, sample_directions(leaf_count))
        along = normalize_vectors(axes)
        across = normalize_vectors(np.cross(normals, along))
        frames = np.stack([along, across * aspect, np.cross(along, across) * aspect], axis=1)
        frames *= length * sample_uniform(0.7, 1.25, leaf_count, 1, 1)
        points = bases[:, None, None] + np.einsum("rck,nkj->nrcj", LEAF_GRID, frames)
        self.add_grids(points, colors[:, None, None], translucency)

    def add_ribbons(
        self, spines: FloatArray, widths: ArrayLike, colors: FloatArray, translucency: float = LEAF_TRANSLUCENCY
    ) -> None:
        """Add V-section blades along (blade, point, xyz) `spines`; `colors` broadcasts to that shape."""
        across = normalize_vectors(np.cross(spines[:, -1] - spines[:, 0], UP))[:, None]
        fold_offset = np.cross(across, normalize_vectors(np.gradient(spines, axis=1))) * 0.35
        half_widths = np.asarray(widths)[..., None] / 2
        columns = [spines + (fold_offset - across) * half_widths, spines, spines + (fold_offset + across) * half_widths]
        self.add_grids(np.stack(columns, axis=2), colors[..., None, :], translucency)

    def add_stems(
        self, spines: FloatArray, radii: ArrayLike, colors: FloatArray, side_count: int = 5, rib_depth: float = 0
    ) -> None:
        """Add tubes along (stem, point, xyz) `spines`. `rib_depth` indents and darkens every second side."""
        tangents = normalize_vectors(np.gradient(spines, axis=1))
        normals = normalize_vectors(np.cross(tangents, (0.31, 0.95, 0.02)))
        angles = np.linspace(0, 2 * np.pi, side_count + 1)[:, None]
        rib_scales = 1 - rib_depth * (np.arange(side_count + 1) % 2)[:, None]
        rings = normals[:, :, None] * np.cos(angles) + np.cross(tangents, normals)[:, :, None] * np.sin(angles)
        points = spines[:, :, None] + rings * rib_scales * np.asarray(radii)[..., None, None]
        self.add_grids(points, colors[..., None, :] * rib_scales**4)

    def build_mesh(self, gloss: float = 0.025) -> Mesh:
        vertices, quads = np.concatenate(self._vertices), np.concatenate(self._quads)
        mesh = bpy.data.meshes.new("plant")
        mesh.vertices.add(len(vertices))
        mesh.vertices.foreach_set("co", vertices.astype(np.float32).ravel())
        mesh.loops.add(quads.size)
        mesh.loops.foreach_set("vertex_index", quads.astype(np.int32).ravel())
        mesh.polygons.add(len(quads))
        mesh.polygons.foreach_set("loop_start", np.arange(0, quads.size, 4, dtype=np.int32))
        mesh.update()
        attribute = mesh.color_attributes.new(COLOR_ATTRIBUTE, "FLOAT_COLOR", "POINT")
        attribute.data.foreach_set("color", np.concatenate(self._colors).astype(np.float32).ravel())
        mesh.materials.append(create_foliage_material(gloss))
        return mesh
