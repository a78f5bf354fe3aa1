import { test } from 'node:test';
import { createLabelIndex } from '@estatecrew/domain/bank/matching/labels.js';
import { expect } from 'expect';

/** `addresses` are `building|entrance|room`, and `expected` maps a note to those that it names. */
function expectLabels(addresses, expected) {
  const index = createLabelIndex();
  for (const id of addresses) {
    const [building, entrance, room] = id.split('|');
    index.addUnit({ id, building, entrance, room });
  }
  expect(
    Object.fromEntries(
      Object.keys(expected).map(note => [
        note,
        [...new Set(index.findUnitIds(note, 2027))].join(),
      ]),
    ),
  ).toEqual(expected);
}

test('a label of numbers is found whole, and never in a date or an amount', () =>
  expectLabels(
    [
      '1||0101',
      '1||102',
      '1||12',
      '1||204',
      '1||2027',
      '11||1012',
      '2|1|101',
      '12||25',
    ],
    {
      '1-101': '1||0101',
      'fee1-0101dec': '1||0101',
      'B1 101': '1||0101',
      '１－１０１': '1||0101',
      '1 - 101': '1||0101',
      'Dec 1-101': '1||0101',
      '1-101 2027-01': '1||0101',
      '2027-01 1-101': '1||0101',
      'Q1 1-101': '1||0101',
      'for 1-101 Jan 2027': '1||0101',
      'building 1, room 101': '1||0101',
      '一栋101室1-3月物业费': '1||0101',
      '11-1012': '11||1012',
      '2-1-101': '2|1|101',
      '2号楼1单元101': '2|1|101',
      'flat 1-12': '1||12',
      '1-101 and 102': '1||0101,1||102',
      '1-101,1-102': '1||0101,1||102',
      '21-101': '',
      '1-1015': '',
      '1-101A': '',
      '3-1-101': '',
      '3栋1单元101': '',
      'C1-101': '',
      'INV 1-101': '',
      '2027-1-12': '',
      '12/25': '',
      '12-25-2026': '',
      '1/2027': '',
      '1月12日': '',
      '1,204': '',
      12.25: '',
    },
  ));

test('a named building is found before or after its room', () =>
  expectLabels(
    [
      'Tower A||12',
      'Tower A||101',
      'Block A||101',
      'Tower 3||1204',
      'Tower 3||12',
      'Elm Street||7B',
      'North Tower||5',
    ],
    {
      a12: 'Tower A||12',
      'tower a flat 101': 'Tower A||101',
      'A-101': 'Tower A||101,Block A||101',
      't3 1204': 'Tower 3||1204',
      'apt 1204, tower 3': 'Tower 3||1204',
      '7b Elm Street': 'Elm Street||7B',
      'North Tower 5': 'North Tower||5',
      'Tower 3 12 months': '',
      'Tower 3, 12 Dec': '',
      'flat 1204': '',
    },
  ));

test('in a single building, a room that is called one is a label', () =>
  expectLabels(['Elm Court||12'], {
    'Flat 12 Dec': 'Elm Court||12',
    '12 Elm Court': 'Elm Court||12',
    'fees 12': '',
    'invoice no 12': '',
    'Block B flat 12': '',
  }));
