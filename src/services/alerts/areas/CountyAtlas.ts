import { feature } from 'topojson-client';
import type { MultiPolygon, Polygon, Topology } from 'topojson-specification';
import type { AreaPolygon } from '../../../models/alert';
import type { BoundingBox } from '../../../models/geometry';
import {
  createPolygons,
  expandBox,
  polygonIntersectsBox,
  type PolygonGeometry,
} from './shapes';
import { getStateFipsCode, getStatePostalCode } from './usStates';

// The shapes are simplified, so borders need a margin, and small islands a much wider one.
const SEARCH_MARGINS_METERS = [1500, 10_000, 50_000];

type Boundary = (Polygon | MultiPolygon) & {
  id: string;
  properties: { name: string };
};
type BoundaryCollection = {
  type: 'GeometryCollection';
  geometries: Boundary[];
};
type UsTopology = Topology<{
  states: BoundaryCollection;
  counties: BoundaryCollection;
}>;

function formatCountyName(county: Boundary): string {
  return `${county.properties.name}, ${getStatePostalCode(county.id)}`;
}

/** The counties of the United States and its territories. A shape is decoded on first use. */
export class CountyAtlas {
  private readonly counties: Boundary[];
  private readonly countyCodes: Set<string>;
  private readonly decodedPolygons = new Map<Boundary, AreaPolygon[]>();

  constructor(private readonly topology: UsTopology) {
    this.counties = topology.objects.counties.geometries;
    this.countyCodes = new Set(this.counties.map(county => county.id));
  }

  hasCounty(countyCode: string): boolean {
    return this.countyCodes.has(countyCode);
  }

  listCountyNames(): string[] {
    return this.counties.map(formatCountyName);
  }

  /** A city and a county can share a name, in which case both are returned. */
  findCountiesByName(
    names: string[],
  ): { code: string; boxes: BoundingBox[] }[] {
    return this.counties
      .filter(county => names.includes(formatCountyName(county)))
      .map(county => ({
        code: county.id,
        boxes: this.getPolygons(county).map(polygon => polygon.box),
      }));
  }

  findCountyCodes(box: BoundingBox): string[] {
    for (const marginMeters of SEARCH_MARGINS_METERS) {
      const searchBox = expandBox(box, marginMeters);
      const stateCodes = this.findIntersectingCodes(
        this.topology.objects.states.geometries,
        searchBox,
      );
      const countyCodes = this.findIntersectingCodes(
        this.counties.filter(county =>
          stateCodes.includes(getStateFipsCode(county.id)),
        ),
        searchBox,
      );
      if (countyCodes.length > 0) {
        return countyCodes;
      }
    }
    return [];
  }

  private findIntersectingCodes(
    boundaries: Boundary[],
    box: BoundingBox,
  ): string[] {
    return boundaries
      .filter(boundary =>
        this.getPolygons(boundary).some(polygon =>
          polygonIntersectsBox(polygon, box),
        ),
      )
      .map(boundary => boundary.id);
  }

  private getPolygons(boundary: Boundary): AreaPolygon[] {
    const polygons =
      this.decodedPolygons.get(boundary) ??
      createPolygons(
        feature(this.topology, boundary as Polygon).geometry as PolygonGeometry,
      );
    this.decodedPolygons.set(boundary, polygons);
    return polygons;
  }
}

/** The 0.8 MB topology is evaluated by this call, not at start-up. */
export async function loadCountyAtlas(): Promise<CountyAtlas> {
  const { default: topology } = await import('us-atlas/counties-10m.json');
  return new CountyAtlas(topology as unknown as UsTopology);
}
