import type { Street, StreetLayer } from '../tiles/features';
import type { Tags } from './extract';
import { otherNamesOf } from './place-tags';
import { speedOf } from './speeds';

const CLASSES: Partial<Record<string, { layer: StreetLayer; kmh: number }>> = {
  motorway: { layer: 'highways', kmh: 105 },
  motorway_link: { layer: 'highways', kmh: 60 },
  trunk: { layer: 'highways', kmh: 90 },
  trunk_link: { layer: 'highways', kmh: 50 },
  primary: { layer: 'highways', kmh: 75 },
  primary_link: { layer: 'highways', kmh: 45 },
  secondary: { layer: 'roads', kmh: 65 },
  secondary_link: { layer: 'roads', kmh: 40 },
  tertiary: { layer: 'roads', kmh: 55 },
  tertiary_link: { layer: 'roads', kmh: 35 },
  unclassified: { layer: 'roads', kmh: 45 },
  residential: { layer: 'streets', kmh: 35 },
  road: { layer: 'streets', kmh: 35 },
  living_street: { layer: 'streets', kmh: 15 },
  service: { layer: 'lanes', kmh: 20 },
};
/** Not for driving, though houses take their addresses from them. */
const NAMED_ONLY = ['track', 'pedestrian'];

const OPEN = ['yes', 'permissive', 'designated', 'public', 'unknown'];
const FOR_CALLERS = ['destination', 'customers'];
const WALLS = ['bollard', 'block', 'jersey_barrier', 'bus_trap', 'cycle_barrier', 'debris', 'log', 'chain'];

/** The most particular tag that applies to a car decides. */
function carAccess(tags: Tags): 'open' | 'callers' | 'barred' | undefined {
  const values = (tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access)?.split(/\s*;\s*/);
  if (!values) return undefined;
  if (values.some((value) => OPEN.includes(value))) return 'open';
  return values.some((value) => FOR_CALLERS.includes(value)) ? 'callers' : 'barred';
}

function directionsOf(tags: Tags): { forward: boolean; backward: boolean } {
  const implied = tags.highway === 'motorway' || ['roundabout', 'circular'].includes(tags.junction ?? '');
  const oneway = tags['oneway:motor_vehicle'] ?? tags.oneway ?? (implied ? 'yes' : 'no');
  return {
    forward: !['-1', 'reverse', 'reversible'].includes(oneway),
    backward: !['yes', 'true', '1', 'reversible'].includes(oneway),
  };
}

export function stopsCars(tags: Tags): boolean {
  if (!tags.barrier) return false;
  const access = carAccess(tags);
  return access ? access === 'barred' : WALLS.includes(tags.barrier) || tags.locked === 'yes';
}

export interface StreetWay {
  layer: StreetLayer;
  street: Omit<Street, 'line'>;
}

/** Undefined for a way that is neither driven nor addressed. */
export function streetOf(tags: Tags): StreetWay | undefined {
  const { highway: kind, name, ref } = tags;
  if (!kind) return undefined;
  const names = { kind, name, otherNames: otherNamesOf(tags), ref };
  const roadClass = CLASSES[kind];
  const access = carAccess(tags);
  if (!roadClass || access === 'barred' || tags.area === 'yes' || tags.service === 'emergency_access') {
    const addressed = name && (roadClass || NAMED_ONLY.includes(kind));
    return addressed ? { layer: 'lanes', street: { ...names, kmh: [0, 0] } } : undefined;
  }

  const directions = directionsOf(tags);
  const kmh = (way: 'forward' | 'backward'): number =>
    directions[way] ? speedOf(tags, way, roadClass.kmh) : 0;
  const sealed = kind.startsWith('motorway') || tags.tunnel === 'yes' || (tags.bridge ?? 'no') !== 'no';
  return {
    layer: roadClass.layer,
    street: {
      ...names,
      kmh: [kmh('forward'), kmh('backward')],
      noThroughTraffic: access === 'callers' || kind === 'service' || undefined,
      sealed: sealed || undefined,
    },
  };
}
