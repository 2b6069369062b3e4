import { layOutPoints } from '~/lib/graphics/line-chart';

test('points are spaced by the days between them', () => {
  const [first, second, third] = layOutPoints(
    ['2027-01-01', '2027-01-02', '2027-01-11'].map((date) => ({ date, value: 70 })),
    348,
  );
  expect([second.x - first.x, third.x - second.x]).toEqual([30, 270]);
});

test('equal dates and values are drawn in the middle', () => {
  expect(layOutPoints(Array(2).fill({ date: '2027-01-01', value: 70 }), 300)).toMatchObject(
    Array(2).fill({ x: 150, y: 63 }),
  );
});
