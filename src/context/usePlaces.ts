import {useMemo} from 'react';
import {placeLabel} from '../utils/labels';
import {openPlaces} from '../utils/places';
import {useText} from './LanguageContext';
import {useStore} from './ServicesContext';

export interface PlaceChoice {
  id: string;
  label: string;
}

/** The places that can hold items, in display order. */
export function usePlaceChoices(): PlaceChoice[] {
  const text = useText();
  const places = useStore(state => state.places);
  return useMemo(
    () =>
      openPlaces(places).map(place => ({
        id: place.id,
        label: placeLabel(place, text),
      })),
    [places, text],
  );
}

/** Also for a place that has been deleted. */
export function usePlaceLabel(placeId: string | null): string {
  const text = useText();
  const place = useStore(({places}) => places.find(({id}) => id === placeId));
  return place ? placeLabel(place, text) : '';
}
