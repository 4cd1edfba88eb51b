import fc from 'fast-check';
import { expect, test } from 'vitest';
import { API_SCHEMAS, PAGE_GRIDS } from '../../src/http/api-contract.js';
import { getRadialRatio } from '../../src/lettering/balloons/superellipse.js';
import {
  areOverlapping,
  expandBox,
  getCoveredRatio,
  getSegmentDistance,
  isCrossingBox,
} from '../../src/lettering/geometry.js';
import { prepareText } from '../../src/lettering/typography/prepare-text.js';
import {
  anyLanguage,
  createAnyText,
  createSentence,
  removeBreakCharacters,
} from './arbitraries.js';
import { layOutTestPanel, locateHead } from './test-panels.js';

const createFraction = (min, max) => fc.integer({ min, max }).map((percent) => percent / 100);
const anyBox = fc
  .tuple(
    createFraction(0, 100),
    createFraction(0, 100),
    createFraction(6, 60),
    createFraction(6, 60),
  )
  .map(([x, y, width, height]) => ({ x: x * (1 - width), y: y * (1 - height), width, height }));
const anyHeads = fc.array(fc.tuple(anyBox, fc.nat(4)), { maxLength: 6 }).map((heads) =>
  heads.map(([box, randomInteger], index) => ({
    subjectIndex: randomInteger ? index : null,
    box,
  })),
);

function createAnyPanel({ captionText, balloonText, name }) {
  const balloon = fc.record({
    speakerIndex: fc.option(fc.nat(2)),
    kind: fc.constantFrom(...API_SCHEMAS.BalloonKind.enum),
    text: balloonText,
    box: fc.oneof({ weight: 4, arbitrary: fc.constant(undefined) }, anyBox),
  });
  return fc.record({
    panelCount: fc.constantFrom(...Object.keys(PAGE_GRIDS)),
    language: anyLanguage,
    artAspectRatio: fc.oneof(fc.constant(undefined), createFraction(60, 180)),
    heads: anyHeads,
    subjectNames: fc.array(name, { minLength: 3, maxLength: 3 }),
    captionText,
    balloons: fc.array(balloon, { minLength: 1, maxLength: 4 }),
    soundEffect: fc.option(createSentence(API_SCHEMAS.SoundEffect.maxLength), { freq: 2 }),
  });
}

function listPairs(items) {
  return items.flatMap((item, index) => items.slice(index + 1).map((other) => [item, other]));
}

function expectNoOverlap(layout, heads) {
  const { size, borderWidth, caption, balloons, soundEffect } = layout;
  const headBoxes = heads.map(({ box }) => locateHead(layout, box));
  const boxes = [...balloons, soundEffect].filter(Boolean).map((item) => item.bounds);
  const interior = expandBox({ x: 0, y: 0, ...size }, -borderWidth);
  const captionBoxes = caption ? [expandBox(caption.bounds, -borderWidth)] : [];
  const allBoxes = [...captionBoxes, ...boxes];

  expect(boxes.filter((box) => getCoveredRatio(box, interior) < 0.9999)).toEqual([]);
  expect(listPairs(allBoxes).filter(([first, second]) => areOverlapping(first, second))).toEqual(
    [],
  );
  expect(allBoxes.filter((box) => headBoxes.some((head) => areOverlapping(box, head)))).toEqual([]);
  expect(headBoxes.filter((head) => head.y < 0 || head.y + head.height > size.height + 1)).toEqual(
    [],
  );
}

function expectClearTails(layout, heads) {
  const tailedBalloons = layout.balloons.filter((balloon) => balloon.tail);
  const items = [...layout.balloons, layout.caption, layout.soundEffect].filter(Boolean);
  for (const balloon of tailedBalloons) {
    const obstacles = [
      ...heads.map(({ box }) => locateHead(layout, box)),
      ...items.filter((item) => item !== balloon).map((item) => item.bounds),
    ];
    // Someone who is not a subject has a tail only when no head can be theirs.
    const hasSpeakerHead = heads.some((head) => head.subjectIndex === balloon.speakerIndex);

    expect(hasSpeakerHead).toBe(balloon.speakerIndex !== null);
    expect(obstacles.filter((box) => isCrossingBox(balloon.tail, box))).toEqual([]);
  }
  for (const [first, second] of listPairs(tailedBalloons)) {
    expect(getSegmentDistance(first.tail, second.tail)).toBeGreaterThan(0);
  }
}

function expectWholeText(block, typedText, options) {
  const printedText = block.lines.map((line) => line.text).join('');

  expect(removeBreakCharacters(printedText)).toBe(
    removeBreakCharacters(prepareText(typedText, options)),
  );
}

function expectTextInsideBalloon({ block, radii }) {
  const ends = block.lines.map(({ width, baseline }) => ({
    x: width / 2,
    y: baseline - block.height / 2,
  }));

  expect(ends.filter((point) => getRadialRatio(point, radii) >= 1)).toEqual([]);
}

function expectReadingOrder(balloons, layout) {
  const tops = layout.balloons
    .filter((_, index) => !balloons[index].box)
    .map(({ bounds }) => bounds.y);

  expect(tops).toEqual(tops.toSorted((first, second) => first - second));
}

function expectValidLayout(panel) {
  const layout = layOutTestPanel(panel);

  const { language } = panel;
  expectNoOverlap(layout, panel.heads);
  expectClearTails(layout, panel.heads);
  expectReadingOrder(panel.balloons, layout);
  if (layout.caption) expectWholeText(layout.caption.block, panel.captionText, { language });
  layout.balloons.forEach(({ shape }, index) => {
    expectWholeText(shape.block, panel.balloons[index].text, { language, isUppercase: true });
    expectTextInsideBalloon(shape);
  });
}

test('dialogue of usual length covers nothing and loses no character', () => {
  const anyPanel = createAnyPanel({
    captionText: createSentence(30),
    balloonText: createSentence(30),
    name: createSentence(8),
  });

  fc.assert(fc.property(anyPanel, expectValidLayout), {
    seed: 1,
    numRuns: 60,
  });
});

test('any text that the API admits covers nothing and loses no character', () => {
  const anyPanel = createAnyPanel({
    captionText: createAnyText(API_SCHEMAS.CaptionText.maxLength),
    balloonText: createAnyText(API_SCHEMAS.BalloonText.maxLength),
    name: createAnyText(API_SCHEMAS.SubjectName.maxLength),
  });

  fc.assert(fc.property(anyPanel, expectValidLayout), {
    seed: 1,
    numRuns: 25,
  });
});
