"""Option ids expanded to the materials and colors that an image model can draw."""

from collections.abc import Mapping

from remaison.designs.options import ExteriorStyle, GardenStyle, InteriorStyle, Palette, RoomType

ROOM_NAMES = {
    RoomType.LIVING_ROOM: "living room",
    RoomType.BEDROOM: "bedroom",
    RoomType.KITCHEN: "kitchen",
    RoomType.BATHROOM: "bathroom",
    RoomType.DINING: "dining room",
    RoomType.OFFICE: "home office",
    RoomType.KIDS_ROOM: "children's room",
}

ROOM_FURNISHINGS = {
    RoomType.LIVING_ROOM: "a sofa, an armchair, a coffee table, a rug and lamps",
    RoomType.BEDROOM: "a made bed with a headboard, nightstands, bedside lamps and a rug",
    RoomType.KITCHEN: "cabinets, countertops, a backsplash, appliances and pendant lights",
    RoomType.BATHROOM: "a vanity, a mirror, a bath or shower, towels and wall lights",
    RoomType.DINING: "a dining table with chairs, a pendant light and a sideboard",
    RoomType.OFFICE: "a desk, a desk chair, bookshelves and a task lamp",
    RoomType.KIDS_ROOM: "a child's bed, low toy storage, a small desk and a play rug",
}

INTERIOR_MATERIALS: Mapping[str, str] = {
    InteriorStyle.SCANDINAVIAN: "pale birch and ash, wool and sheepskin, simple tapered shapes",
    InteriorStyle.INDUSTRIAL: "blackened steel, reclaimed wood, worn leather, concrete, cage lamps",
    InteriorStyle.JAPANDI: "low oak furniture, linen, paper lanterns, handmade ceramics, open space",
    InteriorStyle.MODERN: "clean straight lines, matte lacquer, glass, stone, sculptural lighting",
    InteriorStyle.MINIMALIST: "few plain pieces, handleless storage, smooth plaster, bare surfaces",
    InteriorStyle.MID_CENTURY: "walnut and teak, splayed legs, molded chairs, brass globe lamps",
    InteriorStyle.BOHEMIAN: "rattan, layered kilim rugs, macrame, patterned cushions, many plants",
    InteriorStyle.COASTAL: "whitewashed wood, slipcovered linen, jute, wicker, striped cotton",
    InteriorStyle.FARMHOUSE: "rustic pine, shiplap, shaker joinery, black iron, checked cotton",
    InteriorStyle.ART_DECO: "velvet, polished brass, marble, fluted panels, geometric fan motifs",
    InteriorStyle.MEDITERRANEAN: "limewash, clay tile, olive wood, wrought iron, glazed pottery",
    InteriorStyle.TRADITIONAL: "carved mahogany, tufted upholstery, a Persian rug, pleated shades",
}

EXTERIOR_MATERIALS: Mapping[str, str] = {
    ExteriorStyle.MODERN: "smooth render, cedar slat accents, slim dark frames, linear wall lights",
    ExteriorStyle.FARMHOUSE: "board-and-batten siding, standing-seam metal roofing, barn lights",
    ExteriorStyle.MEDITERRANEAN: "lime stucco, clay barrel roof tiles, wood shutters, wrought iron",
    ExteriorStyle.SCANDINAVIAN: "vertical timber cladding, plain trim, matte metal roofing",
    ExteriorStyle.CRAFTSMAN: "shingle and lap siding, a stone base, wide trim, a stained oak door",
    ExteriorStyle.COLONIAL: "clapboard or brick, louvered shutters, a paneled door, brass lanterns",
}

GARDEN_MATERIALS: Mapping[str, str] = {
    GardenStyle.COTTAGE: "full borders of roses, foxgloves and lavender, a brick path, a wood bench",
    GardenStyle.MODERN: "large concrete pavers, clipped hedges, ornamental grasses, steel planters",
    GardenStyle.MEDITERRANEAN: "olive trees, cypress, rosemary, pale gravel, terracotta pots",
    GardenStyle.ZEN: "raked gravel, mossy boulders, a Japanese maple, bamboo, a stone lantern",
    GardenStyle.TROPICAL: "palms, banana plants, ferns, bird of paradise flowers, a teak deck",
    GardenStyle.DESERT: "agave, cactus, yucca, decomposed granite, sandstone boulders",
}

PALETTE_COLORS = {
    Palette.WARM_NEUTRAL: "cream, oatmeal, sand beige and soft taupe",
    Palette.COOL_GRAY: "crisp white, dove gray, slate and charcoal",
    Palette.EARTH: "clay brown, ochre, olive and dark umber",
    Palette.SAGE: "sage green, eucalyptus, off-white and pale wood tones",
    Palette.OCEAN: "navy, sea blue, pale aqua and white",
    Palette.TERRACOTTA: "terracotta, rust, dusty peach and cream",
    Palette.MONOCHROME: "black, white and neutral grays",
    Palette.JEWEL: "emerald, sapphire, burgundy and gold accents",
}
