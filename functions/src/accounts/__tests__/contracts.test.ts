import { applyContract } from '../contracts';

const JANUARY = { startDate: '2027-01-04', hoursPerWeek: 40 };
const MARCH = { startDate: '2027-03-01', hoursPerWeek: 32 };

it('inserts a contract in start date order and keeps later ones', () => {
  const february = { startDate: '2027-02-01', hoursPerWeek: 36 };
  expect(applyContract([JANUARY, MARCH], february)).toEqual([JANUARY, february, MARCH]);
});

it('replaces the contract with the same start date', () => {
  const corrected = { ...MARCH, hoursPerWeek: 24 };
  expect(applyContract([JANUARY, MARCH], corrected)).toEqual([JANUARY, corrected]);
});

it('omits a contract with the hours already in force', () => {
  expect(applyContract([JANUARY], { ...MARCH, hoursPerWeek: 40 })).toEqual([JANUARY]);
});

it('moves the start date back when the same hours start earlier', () => {
  const earlier = { ...JANUARY, startDate: '2026-06-01' };
  expect(applyContract([JANUARY], earlier)).toEqual([earlier]);
});

it('replaces an initial 0-hour contract with one that starts earlier', () => {
  expect(applyContract([{ ...MARCH, hoursPerWeek: 0 }], JANUARY)).toEqual([JANUARY]);
});

it('keeps a 0-hour contract that ends another one', () => {
  const ended = { ...MARCH, hoursPerWeek: 0 };
  const corrected = { ...JANUARY, hoursPerWeek: 36 };
  expect(applyContract([JANUARY, ended], corrected)).toEqual([corrected, ended]);
});
