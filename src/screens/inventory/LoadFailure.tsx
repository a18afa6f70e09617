import type {ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {useText} from '../../context/LanguageContext';

export function LoadFailure({onRetry}: {onRetry: () => void}): ReactElement {
  const {common, item} = useText();
  return (
    <EmptyState
      icon="error-outline"
      message={item.loadFailed}
      action={{label: common.retry, onPress: onRetry}}
    />
  );
}
