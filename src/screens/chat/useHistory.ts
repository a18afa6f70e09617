import {useRef, useState} from 'react';
import {MESSAGE_PAGE_SIZE} from '../../constants/limits';
import {useServices, useStore} from '../../context/ServicesContext';
import type {ChatMessage} from '../../types/chat';

interface History {
  /** Newest first. */
  messages: readonly ChatMessage[];
  older: 'unloaded' | 'none' | 'failed';
  loadOlder(): Promise<void>;
}

export function useHistory(): History {
  const {store} = useServices();
  const messages = useStore(state => state.messages);
  const loading = useRef(false);
  const [older, setOlder] = useState<History['older']>(
    messages.length < MESSAGE_PAGE_SIZE ? 'none' : 'unloaded',
  );
  if (messages.length === 0 && older !== 'none') {
    setOlder('none');
  }

  return {
    messages,
    older,
    async loadOlder() {
      if (older === 'none' || loading.current) {
        return;
      }
      loading.current = true;
      setOlder(
        await store.loadOlderMessages().then(
          more => (more ? 'unloaded' : 'none'),
          () => 'failed' as const,
        ),
      );
      loading.current = false;
    },
  };
}
