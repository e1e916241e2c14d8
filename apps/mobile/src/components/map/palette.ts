/** The ground under the pins: quiet enough that a trail in the brand's wine red is the first thing seen. */
const LIGHT = {
  land: '#F1EDE0',
  urban: '#E9E2D5',
  water: '#AED0E0',
  shore: '#93BBCE',
  waterName: '#2F5D75',
  road: '#FFFFFF',
  roadEdge: '#D8CFBC',
  highway: '#FBE7BD',
  highwayEdge: '#DFC48E',
  border: '#BBAAA8',
  townName: '#3D3435',
  minorName: '#6B5F5C',
  here: '#1A66D6',
};
export type MapPalette = typeof LIGHT;

const DARK: MapPalette = {
  land: '#272526',
  urban: '#2F2C2D',
  water: '#193748',
  shore: '#284E63',
  waterName: '#86B2C8',
  road: '#4A4446',
  roadEdge: '#221F20',
  highway: '#5C5046',
  highwayEdge: '#221F20',
  border: '#65585A',
  townName: '#DDD5D4',
  minorName: '#A59A9A',
  here: '#6FAAFF',
};

export function mapPalette(dark: boolean): MapPalette {
  return dark ? DARK : LIGHT;
}

export const LINE_WIDTH = { core: 3.5, casing: 7.5 };
