import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, type RefObject, useState} from 'react';
import {useText} from '../context/LanguageContext';
import {ConfirmDialog} from './ConfirmDialog';

interface Props {
  changed: boolean;
  /** Lets a screen leave right after saving, before it has rendered again. */
  saved?: RefObject<boolean>;
}

/** Asks before its screen is left with changes that would be lost. */
export function LeaveGuard({changed, saved}: Props): ReactElement {
  const {form} = useText().item;
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(changed, ({data: {action}}) =>
    saved?.current ? navigation.dispatch(action) : setLeaving(action),
  );

  return (
    <ConfirmDialog
      destructive
      visible={leaving !== null}
      title={form.leaveQuestion}
      message={form.leaveWarning}
      confirmLabel={form.leave}
      cancelLabel={form.stay}
      onConfirm={() => {
        setLeaving(null);
        if (leaving) {
          navigation.dispatch(leaving);
        }
      }}
      onCancel={() => setLeaving(null)}
    />
  );
}
