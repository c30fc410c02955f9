import { labelFrame, placeFrame, uprightFrame } from '../photoFrame';

const photo = { width: 1000, height: 2000 };
const near = (value) => expect.closeTo(value, -0.5);
const readingDownwards = {
  image: 0,
  corners: [
    [0.1, 0.1],
    [0.1, 0.4],
    [0, 0.4],
    [0, 0.1],
  ],
};

test('a crop of sideways print is turned level with it', () => {
  expect(placeFrame(readingDownwards, photo, 0)).toEqual({
    centre: [near(50), near(500)],
    angle: Math.PI / 2,
    width: near(600),
    height: near(100),
  });
});

test('a sideways photo is stood upright, and one with no lines is left as it is', () => {
  expect(uprightFrame([readingDownwards], photo)).toMatchObject({
    angle: Math.PI / 2,
    width: near(2000),
  });
  expect(uprightFrame([], photo)).toMatchObject({ angle: 0, width: near(1000) });
});

test('a label at the photo’s edge is shown without empty space beside it', () => {
  const frame = labelFrame([readingDownwards], [], photo, { width: 300, height: 150 });
  expect(frame.centre).toEqual([near(frame.width / 4), near(500)]);
});
