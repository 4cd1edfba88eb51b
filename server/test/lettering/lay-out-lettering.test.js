import { describe, expect, test } from 'vitest';
import { PAGE_GRIDS } from '../../src/http/api-contract.js';
import { areOverlapping, getCenter, getDistance } from '../../src/lettering/geometry.js';
import {
  ANSWER,
  CLOSE_UP,
  HEADS,
  layOutTestPanel,
  LEFT_HEAD,
  locateHead,
  QUESTION,
  RIGHT_HEAD,
} from './test-panels.js';

const LONGEST_CAPTION =
  'Die Geburtstagsüberraschungsparty begann pünktlich, nur das Geburtstagskind fehlte völlig!';

describe('a balloon', () => {
  test.each(['speech', 'thought', 'shout'])('of kind %s points at its speaker', (kind) => {
    const layout = layOutTestPanel({ heads: HEADS, balloons: [{ ...ANSWER, kind }] });

    const { start, end } = layout.balloons[0].tail;
    const head = getCenter(locateHead(layout, RIGHT_HEAD.box));
    expect(getDistance(start, end) + getDistance(end, head)).toBeCloseTo(getDistance(start, head));
  });

  test('reaches a pet on the floor past a taller neighbour, with the art in position', () => {
    const heads = [
      { subjectIndex: 0, box: { x: 0.1, y: 0.68, width: 0.32, height: 0.24 } },
      { subjectIndex: 1, box: { x: 0.5, y: 0.45, width: 0.34, height: 0.26 } },
    ];
    const balloons = [
      { ...QUESTION, kind: 'thought' },
      { ...ANSWER, kind: 'speech' },
    ];

    const layout = layOutTestPanel({ panelCount: 9, heads, captionText: 'Later.', balloons });

    expect(layout.frame.top).toBe(0);
    expect(layout.balloons.filter((balloon) => balloon.tail)).toHaveLength(2);
  });

  test('has a name and no tail when its speaker was not located', () => {
    const heads = [LEFT_HEAD, { ...RIGHT_HEAD, subjectIndex: null }];

    const [{ tail, shape }] = layOutTestPanel({ heads, balloons: [ANSWER] }).balloons;

    expect(tail).toBeUndefined();
    expect(shape.tag.block.text).toBe('COMET');
  });

  test('of someone who is not a subject does not point at an unidentified head', () => {
    const heads = [{ ...RIGHT_HEAD, subjectIndex: null }];

    const layout = layOutTestPanel({ heads, balloons: [{ ...ANSWER, speakerIndex: null }] });

    expect(layout.balloons[0].tail).toBeUndefined();
  });

  test('of someone outside the panel points at the side without heads', () => {
    const balloons = [{ ...QUESTION, speakerIndex: null }];

    const layout = layOutTestPanel({ heads: [LEFT_HEAD], balloons });

    expect(layout.balloons[0].tail.end.x).toBeGreaterThan(layout.size.width - layout.fontSize);
  });

  test('keeps its tail when it is wide and its speaker is the first of a row', () => {
    const heads = [0, 1, 2, 3].map((index) => ({
      subjectIndex: index,
      box: { x: index / 4, y: 0.45, width: 0.25, height: 0.22 },
    }));
    const balloons = [{ ...QUESTION, text: 'Zwei Büroklammern, bitte.' }, ANSWER];

    const layout = layOutTestPanel({ panelCount: 9, language: 'de', heads, balloons });

    expect(layout.balloons.filter((balloon) => balloon.tail)).toHaveLength(2);
  });

  test('has its short lines at the top and bottom', () => {
    const balloons = [{ ...QUESTION, text: 'Guard it with all nine lives, Comet.' }];

    const { lines } = layOutTestPanel({ heads: HEADS, balloons }).balloons[0].shape.block;

    expect(lines.map((line) => line.text)).toEqual([
      'GUARD',
      'IT WITH ALL',
      'NINE LIVES,',
      'COMET.',
    ]);
  });

  test.each([
    ['en', [ANSWER, QUESTION]],
    ['ar', [QUESTION, ANSWER]],
  ])(
    'in %s is lower when its speaker is first in the reading direction but speaks second',
    (language, balloons) => {
      const [first, second] = layOutTestPanel({ language, heads: HEADS, balloons }).balloons;

      expect(second.bounds.y).toBeGreaterThan(getCenter(first.bounds).y);
    },
  );
});

describe('a pinned balloon', () => {
  const box = { x: 0.35, y: 0.7, width: 0.3, height: 0.2 };

  test('keeps its centre', () => {
    const layout = layOutTestPanel({ heads: HEADS, balloons: [{ ...ANSWER, box }, QUESTION] });

    expect(getCenter(layout.balloons[0].box)).toEqual({
      x: expect.closeTo(0.5),
      y: expect.closeTo(0.8),
    });
  });

  test('moves off a head', () => {
    const layout = layOutTestPanel({
      heads: HEADS,
      balloons: [{ ...ANSWER, box: RIGHT_HEAD.box }],
    });

    expect(areOverlapping(layout.balloons[0].bounds, locateHead(layout, RIGHT_HEAD.box))).toBe(
      false,
    );
  });

  test.each([[HEADS], [[CLOSE_UP]], [[]]])('at its computed box changes nothing (%#)', (heads) => {
    const free = layOutTestPanel({ heads, captionText: 'Later.', balloons: [QUESTION, ANSWER] });

    const pinned = layOutTestPanel({ heads, captionText: 'Later.', balloons: free.balloons });

    const listPixels = ({ balloons }) =>
      balloons.flatMap(({ bounds }) => Object.values(bounds).map(Math.round));
    expect(pinned.art).toEqual(free.art);
    expect(listPixels(pinned)).toEqual(listPixels(free));
  });
});

test('a sound effect avoids the area beside a subject, where props are', () => {
  const layout = layOutTestPanel({
    heads: [LEFT_HEAD],
    balloons: [QUESTION],
    soundEffect: 'Bonk!',
  });

  const propBox = locateHead(layout, { x: 0.6, y: 0.6, width: 0.4, height: 0.4 });
  expect(areOverlapping(layout.soundEffect.bounds, propBox)).toBe(false);
});

describe('a caption', () => {
  test.each([
    ['en', 0],
    ['ar', 1],
  ])('in %s touches the edge at x = %i', (language, edge) => {
    const { box } = layOutTestPanel({ language, heads: HEADS, captionText: '1999' }).caption;

    expect(box.x + edge * box.width).toBeCloseTo(edge);
  });

  test('of 90 German characters fits the smallest cell at 33 px', () => {
    const { caption, isFitting } = layOutTestPanel({
      panelCount: 16,
      language: 'de',
      captionText: LONGEST_CAPTION,
    });

    const printedText = caption.block.lines
      .map((line) => `${line.text} `.replace(/- $/, ''))
      .join('');
    expect(printedText.trim()).toBe(LONGEST_CAPTION);
    expect([caption.block.fontSize, isFitting]).toEqual([33, true]);
  });
});

describe('isFitting', () => {
  const DIALOGUE = 'Hold still, we have one perfect cake and no witnesses, so guard it well!';

  test.each(Object.keys(PAGE_GRIDS))(
    'is true for the stated dialogue length with %s panels',
    (panelCount) => {
      const { dialogueLength, maxBalloonCount } = PAGE_GRIDS[panelCount];
      const text = DIALOGUE.slice(0, dialogueLength / maxBalloonCount);
      const balloons = [QUESTION, ANSWER]
        .slice(0, maxBalloonCount)
        .map((balloon) => ({ ...balloon, text }));

      const results = [HEADS, [CLOSE_UP], []].map(
        (heads) =>
          layOutTestPanel({ panelCount, heads, captionText: 'Four seconds later.', balloons })
            .isFitting,
      );

      expect(results).toEqual([true, true, true]);
    },
  );

  test('is false when the text had to shrink', () => {
    const balloons = [QUESTION, ANSWER].map((balloon) => ({ ...balloon, text: LONGEST_CAPTION }));

    const layout = layOutTestPanel({ panelCount: 16, heads: [CLOSE_UP], balloons });

    expect(layout.isFitting).toBe(false);
  });
});
