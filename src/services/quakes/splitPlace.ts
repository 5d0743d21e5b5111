const OFFSET_PATTERN = /^(\d+(?:\.\d+)?) ?km ([NSEW]{1,3}) of /;

interface PlaceParts {
  offset: { distanceKm: number; direction: string } | null;
  name: string;
}

/** Splits USGS place text such as `5 km SSW of Volcano, Hawaii`. `name` is a suffix of `place`. */
export function splitPlace(place: string): PlaceParts {
  const match = OFFSET_PATTERN.exec(place);
  if (!match) return { offset: null, name: place };
  return {
    offset: { distanceKm: Number(match[1]), direction: match[2] },
    name: place.slice(match[0].length),
  };
}
