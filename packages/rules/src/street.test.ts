import { expect, it } from 'vitest';
import { readStreet, streetsDiffer, withoutPoBox } from './street';

it.each([
  ['5055 Route 414', '5055', 'route 414'],
  ['5055 State Rte. 414', '5055', 'route 414'],
  ['5055 NY-414, Hector, NY 14841', '5055', 'route 414'],
  ['5055 NYS Rt 414 North', '5055', 'route 414'],
  ['SR414', '', 'route 414'],
  ['U.S. Highway 20', '', 'route 20'],
  ['State Rte 54A', '', 'route 54a'],
  ['Co Rd 8', '', 'county 8'],
  ['12 County Road 8', '12', 'county 8'],
  ['9749 Middle Rd, Suite 2', '9749', 'middle rd'],
  ['9749 Middle Road #2', '9749', 'middle rd'],
  ['Quarry Farm, 12B West Lake Road', '12b', 'w lake rd'],
  ['2000/2004 Sage Canyon Rd', '2000', 'sage canyon rd'],
  ['14030 Northeast 145th Street', '14030', 'ne 145th st'],
  ['Feldkircher Strasse 4, 9490 Vaduz', '4', 'feldkircher str'],
  ['Feldkircherstr. 4', '4', 'feldkircher str'],
  ['Hauptstraße 12 a', '12a', 'haupt str'],
  ['Weinstraße 12-14', '12', 'wein str'],
  ['Im Sand 17', '17', 'im sand'],
  ['4, rue du Pont', '4', 'rue du pont'],
  ['P.O. Box 12', '', ''],
  ['PO Box 12, 5055 Route 414', '5055', 'route 414'],
  ['7 Box Elder Lane', '7', 'box elder ln'],
])('reads %s', (address, number, key) => {
  expect(readStreet(address)).toEqual({ number, key });
});

it.each([
  ['5055 Route 414', 'NY-414', false],
  ['2812 N St Helena Hwy', '2812 Saint Helena Highway North', false],
  ['12 Lake', '12 Lake Rd.', false],
  ['PO Box 7', '12 Lake Rd', false],
  ['5055 Route 414', '5055 Route 14', true],
  ['1 Oak St', '9 Oak St', true],
  ['1 N Oak St', '1 N Elm St', true],
])('%s and %s differ: %s', (one, other, differ) => {
  expect(streetsDiffer(readStreet(one), readStreet(other))).toBe(differ);
});

it('takes only the box out of an address', () => {
  expect(withoutPoBox('12 Lake Rd (P.O. Box 7)')).toBe('12 Lake Rd');
  expect(withoutPoBox('12 Lake Rd, PO Box 7, Hector')).toBe('12 Lake Rd, Hector');
});
