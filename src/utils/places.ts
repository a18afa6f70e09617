import type {Place} from '../types/stock';

/** Those that can take items: a deleted place is kept only for its history. */
export function openPlaces(places: readonly Place[]): Place[] {
  return places.filter(({deleted}) => !deleted);
}

export function isOpenPlace(places: readonly Place[], id: string): boolean {
  return places.some(place => place.id === id && !place.deleted);
}
