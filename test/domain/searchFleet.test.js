import { searchFleet } from '@guaya/domain';
import { motorcycleRecord } from '../support/book';

const FLEET = [
  motorcycleRecord('KDT40F', 'AKT', 'NKD 125', 'Roja'),
  motorcycleRecord('HJK21E', 'AKT', 'NKD 125', 'Negra'),
  motorcycleRecord('ABC12D', null, null),
];

test.each([
  ['', ['ABC12D', 'HJK21E', 'KDT40F']],
  ['kdt 40f', ['KDT40F']],
  ['21e', ['HJK21E']],
  ['nkd', ['HJK21E', 'KDT40F']],
  ['la nkd negra', ['HJK21E']],
  ['kdt negra', []],
  ['%', []],
])(
  '“%s” leaves %j of a fleet, in the order of their plates',
  (query, plates) => {
    expect(searchFleet(FLEET, query).map(({ plate }) => plate)).toEqual(plates);
  },
);
