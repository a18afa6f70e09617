import {useEffect, useState} from 'react';
import type {Services} from '../services';

type Opening =
  | {status: 'opening'}
  | {status: 'open'; services: Services}
  | {status: 'failed'; error: unknown; retry: () => void};

export function useOpening(open: () => Promise<Services>): Opening {
  const [opening, setOpening] = useState<Opening>({status: 'opening'});

  useEffect(() => {
    function attempt(): void {
      open().then(
        services => setOpening({status: 'open', services}),
        (error: unknown) => setOpening({status: 'failed', error, retry}),
      );
    }
    function retry(): void {
      setOpening({status: 'opening'});
      attempt();
    }
    attempt();
  }, [open]);

  return opening;
}
