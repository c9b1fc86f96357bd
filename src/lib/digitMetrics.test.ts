import { getFittingFontSize } from './digitMetrics';

const HMS = { digits: '00:00:00', suffix: '' };

it('fits the width', () => {
  expect(getFittingFontSize(HMS, { width: 366, height: 500 })).toBe(100);
});

it('fits the height', () => {
  expect(getFittingFontSize(HMS, { width: 5000, height: 71 })).toBe(101);
});

it('leaves room for the suffix', () => {
  expect(getFittingFontSize({ ...HMS, suffix: '.0' }, { width: 366, height: 500 })).toBe(91);
});

it('returns a valid size before the box is measured', () => {
  expect(getFittingFontSize(HMS, { width: 0, height: -30 })).toBe(1);
});
