import {useEffect, useState} from 'react';
import {UNDO_WINDOW_MS} from '../constants/limits';
import {isUndoOpen} from '../services/stock/undo';
import type {UndoOffer} from '../types/stock';
import {useServices, useStore} from './ServicesContext';

/** The change that can be undone now. It turns null when its window ends. */
export function useUndoOffer(): UndoOffer | null {
  const {clock} = useServices();
  const offer = useStore(state => state.undo);
  const [ended, setEnded] = useState<UndoOffer | null>(null);

  useEffect(() => {
    if (!offer) {
      return;
    }
    const left = offer.committedAt + UNDO_WINDOW_MS - clock();
    const timer = setTimeout(() => setEnded(offer), left);
    return () => clearTimeout(timer);
  }, [offer, clock]);

  return offer !== ended && isUndoOpen(offer, clock()) ? offer : null;
}
