// Finds whole unit labels in the free text of a transfer.
import { foldText } from '../../core/text.js';
import { MONTH } from './names.js';

const BUILDING_WORD = 'tower|twr|block|blk|building|bldg|bld';
const ROOM_WORD = 'flat|flt|apartment|apt|unit|room|rm|suite|entrance';
const BUILDING_WORD_PATTERN = new RegExp(`^(?:${BUILDING_WORD})$`);
const ROOM_WORD_PATTERN = new RegExp(`^(?:${ROOM_WORD})s?$`);
const BUILDING_CLASSIFIER_PATTERN = /^(?:号楼|[栋幢座楼])$/;
const TOKEN_PATTERN =
  /\d+|号楼|单元|\p{Script=Han}|(?:(?!\p{Script=Han})\p{L})+/gu;
const CLASSIFIER_PATTERN = /^(?:号楼|单元|[栋幢座楼室号房])$/;
const CONNECTOR_PATTERN = /^(?:[/._#]?| ?[-‐–—] ?)$/;
const LINK_WORD_PATTERN = /^(?:number|no|nr|and|of|in|at|和|及|与)$/;
// What follows these is the number of something else.
const OTHER_NUMBER_PATTERN =
  /^(?:inv|invoice|order|cheque|chq|acct|account|tel|phone|bay|space|slot|位)$/;
const HAN_DIGITS = '一二三四五六七八九';
const MAX_ROOM_TOKEN_COUNT = 4;

const NOT_AFTER_LABEL = `(?<![\\p{sc=Latin}\\d#/.-]|(?:${BUILDING_WORD}|${ROOM_WORD})\\.? )`;
const QUANTITY_PATTERN = new RegExp(
  [
    '\\d+ ?年|(?<!\\d)(?:\\d\\d?[-~至到])?\\d\\d? ?月(?:\\d\\d?[日号](?!楼))?',
    '\\d+ ?(?:元|个月|季度|%|(?:months?|mths?|weeks?|days?|years?|usd|eur|gbp|rmb|cny)\\b)',
    '\\bq[1-4](?![\\d/-])|(?<![\\d/.-])20\\d\\d[-/.][01]?\\d(?![\\d/-])',
    '\\p{Sc} ?[\\d.,]+|\\d\\d?:\\d\\d(?::\\d\\d)?(?!\\d)',
    '(?<![\\p{sc=Latin}\\d/-])(?:\\d{1,3}(?:,\\d{3})+(?:\\.\\d\\d)?|[\\d.]*\\d[.,]\\d\\d)(?![\\d/月栋幢-]|\\.\\d)',
    `${NOT_AFTER_LABEL}\\d\\d?(?:st|nd|rd|th)?[ -]?(?:${MONTH})(?![a-z])`,
    `\\b(?:${MONTH})[ .-]?\\d\\d?(?![\\d/#栋幢座号-]|\\.\\d)`,
  ].join('|'),
  'gu',
);
const NUMERIC_DATE_PATTERN =
  /(?<!\d)(\d{1,4})([-/. ])(\d\d?)\2(\d{1,4})(?!\d)/g;

const isNumber = token => /^\d/.test(token.word);
const isCode = token => isNumber(token) || /^[a-z]{1,2}$/.test(token.word);
const toKey = tokens => tokens.map(({ word }) => word).join(' ');

function parseHanNumber(text) {
  const [tens, ones] = text.includes('十') ? text.split('十') : [null, text];
  const toDigit = character =>
    character ? HAN_DIGITS.indexOf(character) + 1 : 0;
  return (tens === null ? 0 : toDigit(tens) || 1) * 10 + toDigit(ones);
}

/**
 * Splits folded `text` into `{ word, isJoined, marker }`. `isJoined` says that only a connector
 * precedes it. Words such as "flat" or 栋 become the `marker` of their number: `building` or `room`.
 */
function splitTokens(text) {
  const source = text.replace(
    /[一二三四五六七八九十]{1,3}(?=号楼|单元|[栋幢座])/g,
    parseHanNumber,
  );
  const tokens = [];
  let end = -1;
  let marker;
  for (const { 0: word, index } of source.matchAll(TOKEN_PATTERN)) {
    const gap = end < 0 ? ' ' : source.slice(end, index);
    const previous = tokens.at(-1);
    end = -1;
    if (BUILDING_WORD_PATTERN.test(word)) {
      marker = 'building';
    } else if (ROOM_WORD_PATTERN.test(word)) {
      marker = 'room';
    } else if (CLASSIFIER_PATTERN.test(word) && previous) {
      previous.marker = BUILDING_CLASSIFIER_PATTERN.test(word)
        ? 'building'
        : 'room';
    } else if (!LINK_WORD_PATTERN.test(word)) {
      tokens.push({
        word: word.replace(/^0+(?=\d)/, ''),
        isJoined:
          CONNECTOR_PATTERN.test(gap) && (gap.length < 2 || /^\d/.test(word)),
        marker,
      });
      marker = undefined;
      end = index + word.length;
    }
  }
  return tokens;
}

const isDayAndMonth = (first, second) =>
  Math.min(first, second) >= 1 &&
  Math.min(first, second) <= 12 &&
  Math.max(first, second) <= 31;

const isNearYear = (number, year) =>
  Math.abs(number - year) <= 2 || Math.abs(number - (year % 100)) <= 2;

/** Replaces dates, times, amounts and counts with a word that no label has. */
const removeQuantities = (text, year) =>
  text
    .replace(NUMERIC_DATE_PATTERN, (date, first, _separator, second, third) =>
      (isNearYear(first, year) && isDayAndMonth(second, third)) ||
      (isNearYear(third, year) && isDayAndMonth(first, second))
        ? ' quantity '
        : date,
    )
    .replace(QUANTITY_PATTERN, ' quantity ');

/** Whether `tokens`, which spell a label, could as well be a date such as `3-12` or `1/2027`. */
function resemblesDate(tokens, year) {
  const [first, second] = tokens.map(({ word }) => Number(word));
  const last = tokens.at(-1);
  if (
    !last.marker &&
    !last.isJoined &&
    last.word > 99 &&
    isNearYear(last.word, year)
  ) {
    return true;
  }
  return (
    tokens.length === 2 &&
    tokens.every(token => isNumber(token) && !token.marker) &&
    (isDayAndMonth(first, second) ||
      (first <= 12 && isNearYear(second, year)) ||
      (second <= 12 && isNearYear(first, year)))
  );
}

export function createLabelIndex() {
  // By the key of a building, its units by the key of their entrance and room.
  const buildings = new Map();
  const abbreviations = new Map();
  const buildingKeys = new Map();
  const roomKeys = new Map();
  const buildingWords = new Set();
  let maxTokenCount = 0;

  function addBuilding(name) {
    const tokens = splitTokens(foldText(name));
    const key = toKey(tokens);
    buildingKeys.set(name, key);
    // An abbreviation has one token more.
    maxTokenCount = Math.max(maxTokenCount, tokens.length + 1);
    buildings.set(key, buildings.get(key) ?? new Map());
    tokens
      .filter(token => !isNumber(token))
      .forEach(({ word }) => buildingWords.add(word));
    // `T3` for Tower 3, and also `B3` for a building that is only numbered.
    const initials = /^\d/.test(name) ? 'bt' : foldText(name)[0];
    if (tokens[0]?.marker === 'building' || /^\d+$/.test(key)) {
      [...initials].forEach(initial =>
        abbreviations.set(`${initial} ${key}`, key),
      );
    }
  }

  /** Whether the label in `tokens` from `start` to `end` is no part of a longer number or label. */
  function isWhole(tokens, start, end, year) {
    const [before, first, after] = [
      tokens[start - 1],
      tokens[start],
      tokens[end],
    ];
    const endsDate = before?.isJoined && isNumber(tokens[start - 2]);
    const continuesCode =
      before &&
      (first.isJoined
        ? isCode(before)
        : isNumber(first) &&
          (before.marker === 'building' ||
            (!first.marker && !endsDate && /^\d\d?$/.test(before.word))));
    const followsOtherName =
      before &&
      first.marker !== 'building' &&
      (buildingWords.has(before.word) ||
        OTHER_NUMBER_PATTERN.test(before.word));
    return (
      !continuesCode &&
      !followsOtherName &&
      !(after?.isJoined && isCode(after)) &&
      !resemblesDate(tokens.slice(start, end), year)
    );
  }

  /** Lists `{ start, end, units }` for the rooms that stand beside the building from `start` to `end`. */
  function findRooms(tokens, start, end, rooms) {
    const isNamed =
      tokens[start].marker === 'building' ||
      end - start > 1 ||
      !isCode(tokens[start]);
    // In `North Tower 5` and `A Block 101`, the word marks what precedes it.
    const suffixedToken =
      !tokens[start].marker && !isNumber(tokens[start]) && tokens[end];
    const matches = [];
    for (let length = 1; length <= MAX_ROOM_TOKEN_COUNT; length++) {
      const following = tokens.slice(end, end + length);
      const preceding =
        isNamed && length <= start ? tokens.slice(start - length, start) : [];
      for (const [roomTokens, range] of [
        [following, { start, end: end + length }],
        [preceding, { start: start - length, end, isReversed: true }],
      ]) {
        const units =
          roomTokens.length === length && rooms.get(toKey(roomTokens));
        if (
          units &&
          roomTokens.every(
            token => token.marker !== 'building' || token === suffixedToken,
          )
        ) {
          matches.push({ ...range, units, rooms, roomTokens });
        }
      }
    }
    return matches;
  }

  function findLabels(tokens) {
    const matches = [];
    for (let start = 0; start < tokens.length; start++) {
      let key = '';
      for (
        let end = start + 1;
        end <= Math.min(tokens.length, start + maxTokenCount);
        end++
      ) {
        key += (key && ' ') + tokens[end - 1].word;
        const rooms =
          buildings.get(key) ?? buildings.get(abbreviations.get(key));
        if (rooms) {
          matches.push(...findRooms(tokens, start, end, rooms));
        }
      }
      // In a community of one building, `flat 12` is a whole label.
      if (
        buildings.size === 1 &&
        tokens[start].marker === 'room' &&
        !tokens.some(({ marker }) => marker === 'building')
      ) {
        const [rooms] = buildings.values();
        matches.push(
          ...findRooms(tokens, start, start, rooms).filter(
            each => !each.isReversed,
          ),
        );
      }
    }
    return matches;
  }

  return {
    addUnit({ id, building, entrance, room }) {
      if (!buildingKeys.has(building)) {
        addBuilding(building);
      }
      const rooms = buildings.get(buildingKeys.get(building));
      const name = `${entrance ?? ''} ${room}`;
      const key = roomKeys.get(name) ?? toKey(splitTokens(foldText(name)));
      roomKeys.set(name, key);
      rooms.set(key, [...(rooms.get(key) ?? []), { id, building }]);
    },

    /** The ids of the units that `text`, written in `year`, names. */
    findUnitIds(text, year) {
      const folded = foldText(text);
      const tokens = splitTokens(removeQuantities(folded, year));
      const matches = findLabels(tokens).filter(({ start, end }) =>
        isWhole(tokens, start, end, year),
      );
      return matches.flatMap(
        ({ end, units, rooms, roomTokens, isReversed }) => {
          // Tower A and Block A share a key.
          const spelledUnits = units.filter(({ building }) =>
            folded.includes(foldText(building)),
          );
          // As in `3-101 and 102`.
          const nextUnits =
            !isReversed &&
            tokens[end] &&
            !isNearYear(tokens[end].word, year) &&
            rooms.get(toKey([...roomTokens.slice(0, -1), tokens[end]]));
          return [
            ...(spelledUnits.length > 0 ? spelledUnits : units),
            ...(nextUnits || []),
          ].map(({ id }) => id);
        },
      );
    },
  };
}
