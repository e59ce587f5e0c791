import type { ExteriorStyle, GardenStyle, InteriorStyle } from "@/types/api";
import exteriorColonial from "@assets/styles/exterior-colonial.jpg";
import exteriorCraftsman from "@assets/styles/exterior-craftsman.jpg";
import exteriorFarmhouse from "@assets/styles/exterior-farmhouse.jpg";
import exteriorMediterranean from "@assets/styles/exterior-mediterranean.jpg";
import exteriorModern from "@assets/styles/exterior-modern.jpg";
import exteriorScandinavian from "@assets/styles/exterior-scandinavian.jpg";
import gardenCottage from "@assets/styles/garden-cottage.jpg";
import gardenDesert from "@assets/styles/garden-desert.jpg";
import gardenMediterranean from "@assets/styles/garden-mediterranean.jpg";
import gardenModern from "@assets/styles/garden-modern.jpg";
import gardenTropical from "@assets/styles/garden-tropical.jpg";
import gardenZen from "@assets/styles/garden-zen.jpg";
import interiorArtDeco from "@assets/styles/interior-art_deco.jpg";
import interiorBohemian from "@assets/styles/interior-bohemian.jpg";
import interiorCoastal from "@assets/styles/interior-coastal.jpg";
import interiorFarmhouse from "@assets/styles/interior-farmhouse.jpg";
import interiorIndustrial from "@assets/styles/interior-industrial.jpg";
import interiorJapandi from "@assets/styles/interior-japandi.jpg";
import interiorMediterranean from "@assets/styles/interior-mediterranean.jpg";
import interiorMidCentury from "@assets/styles/interior-mid_century.jpg";
import interiorMinimalist from "@assets/styles/interior-minimalist.jpg";
import interiorModern from "@assets/styles/interior-modern.jpg";
import interiorScandinavian from "@assets/styles/interior-scandinavian.jpg";
import interiorTraditional from "@assets/styles/interior-traditional.jpg";

export const INTERIOR_STYLE_IMAGES: Record<InteriorStyle, number> = {
  scandinavian: interiorScandinavian,
  industrial: interiorIndustrial,
  japandi: interiorJapandi,
  modern: interiorModern,
  minimalist: interiorMinimalist,
  mid_century: interiorMidCentury,
  bohemian: interiorBohemian,
  coastal: interiorCoastal,
  farmhouse: interiorFarmhouse,
  art_deco: interiorArtDeco,
  mediterranean: interiorMediterranean,
  traditional: interiorTraditional,
};

export const EXTERIOR_STYLE_IMAGES: Record<ExteriorStyle, number> = {
  modern: exteriorModern,
  farmhouse: exteriorFarmhouse,
  mediterranean: exteriorMediterranean,
  scandinavian: exteriorScandinavian,
  craftsman: exteriorCraftsman,
  colonial: exteriorColonial,
};

export const GARDEN_STYLE_IMAGES: Record<GardenStyle, number> = {
  cottage: gardenCottage,
  modern: gardenModern,
  mediterranean: gardenMediterranean,
  zen: gardenZen,
  tropical: gardenTropical,
  desert: gardenDesert,
};
