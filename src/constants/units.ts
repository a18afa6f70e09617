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

/** The measure that `typed` names in any case, as `MEASURES` spells it. */
export function measureNamed(typed: string): string | undefined {
  return [...MEASURES.keys()].find(
    measure => measure.toLowerCase() === typed.toLowerCase(),
  );
}

/** Counters of single pieces, which stand for each other. */
export const PIECE_UNITS: readonly string[] =
  '개 병 팩 캔 모 봉 봉지 통 알 마리 장 롤'.split(' ');

/** Counters of many pieces, which are never a part of one. */
export const BULK_UNITS: readonly string[] =
  '판 박스 상자 묶음 세트 망 단 근 포대 자루'.split(' ');
