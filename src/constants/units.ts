export const DEFAULT_UNIT = '개';

/** Offered as chips in the form. */
export const USUAL_UNITS = '개 병 팩 봉지 캔 통 g kg ml L'.split(' ');

export interface Measure {
  /** The small unit of the same dimension. */
  base: 'g' | 'ml';
  size: number;
}

export const MEASURES: ReadonlyMap<string, Measure> = new Map([
  ['g', {base: 'g', size: 1}],
  ['kg', {base: 'g', size: 1000}],
  ['ml', {base: 'ml', size: 1}],
  ['L', {base: 'ml', size: 1000}],
]);
