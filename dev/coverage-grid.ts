// A plausible national grid: the signal is best in towns, and reaches further from larger ones.
import { italyBounds, qualities, technologies } from '@telecom/contract/features/coverage/rules';
import { readPlaces, readShapes, type Shapes } from '@telecom/server/features/coverage/geography';

const { west, south, east, north } = italyBounds;
const KM_PER_DEGREE_NORTH = 111.2;
const KM_PER_DEGREE_EAST = 82;

/** Low, good and excellent signal end this many km beyond the edge of a town. */
const ranges = { '2G': [13, 8, 4], '4G': [8, 4.5, 1.5], '5G': [2.2, 0.6, -0.8] };

/** The lines of a coverage file, which are about 900,000 for cells of 1 km. */
export function* coverageGridLines(cellMetres: number): Generator<string> {
  const cellKm = cellMetres / 1000;
  const step = cellKm / KM_PER_DEGREE_EAST;
  const { italy } = readShapes();
  const towns = readPlaces().map(({ lat, lng, population }) => ({
    lat,
    lng,
    radiusKm: Math.sqrt(population) / 70 + 0.2,
  }));
  let statedSize = String(cellMetres);

  yield 'lat,lng,tech,quality,cellMetres\n';
  for (let lat = north; lat > south; lat -= cellKm / KM_PER_DEGREE_NORTH) {
    const kmFromTown = new Float32Array((east - west) / step).fill(Infinity);
    for (const town of towns) {
      const northKm = (town.lat - lat) * KM_PER_DEGREE_NORTH;
      const rangeKm = town.radiusKm + ranges['2G'][0]!;
      if (Math.abs(northKm) > rangeKm) continue;
      const centre = (town.lng - west) / step;
      for (let at = Math.ceil(centre - rangeKm / cellKm); at < centre + rangeKm / cellKm; at++) {
        const km = Math.sqrt(northKm ** 2 + ((at - centre) * cellKm) ** 2) - town.radiusKm;
        if (km < kmFromTown[at]!) kmFromTown[at] = km;
      }
    }

    const shores = crossings(italy, lat);
    for (const [at, km] of kmFromTown.entries()) {
      const lng = west + at * step;
      const isInland = shores.findIndex((shore) => shore > lng) % 2 === 1;
      // The outline is too coarse for some coastal towns and small islands.
      const touchesLand = km < 0.7 * cellKm || shores.some((shore) => Math.abs(shore - lng) < step);
      if (!isInland && !touchesLand) continue;
      const position = `${lat.toFixed(5)},${lng.toFixed(5)}`;
      for (const tech of technologies) {
        const quality = qualities[ranges[tech].filter((range) => km < range).length];
        yield `${position},${tech},${quality},${statedSize}\n`;
        statedSize = '';
      }
    }
  }
}

/** The longitudes at which this parallel enters and leaves Italy, from the west. */
function crossings(outlines: Shapes['italy'], lat: number): number[] {
  const found: number[] = [];
  for (const outline of outlines) {
    for (let at = 1; at < outline.length; at++) {
      const [from, to] = [outline[at - 1]!, outline[at]!];
      if (from[1] > lat === to[1] > lat) continue;
      found.push(from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]));
    }
  }
  return found.sort((a, b) => a - b);
}
