import { getLayout } from './layout';

it.each([
  [320, 548, false, 'compact'],
  [390, 763, false, 'regular'],
  [750, 369, true, 'compact'],
  [600, 912, false, 'regular'],
  [820, 1136, true, 'large'],
  [1180, 776, true, 'large'],
])(
  'lays out %i × %i with isSideBySide %s and %s density',
  (width, height, isSideBySide, density) => {
    expect(getLayout({ width, height }, 1)).toMatchObject({ isSideBySide, density });
  },
);

it('follows a system font scale that fits', () => {
  expect(getLayout({ width: 390, height: 763 }, 1.2).textScale).toBe(1.2);
});

it('limits a system font scale that does not fit', () => {
  expect(getLayout({ width: 370, height: 763 }, 2).textScale).toBe(1.25);
});
