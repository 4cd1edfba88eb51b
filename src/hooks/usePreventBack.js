import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While `isPrevented`, going back calls `onBack(goBack)` and keeps the screen. The app can still
 * remove it, as it does when the session ends.
 */
export function usePreventBack(isPrevented, onBack) {
  const navigation = useNavigation();

  usePreventRemove(isPrevented, ({ data: { action } }) => {
    const dispatchAction = () => navigation.dispatch(action);
    if (BACK_ACTION_TYPES.includes(action.type)) onBack(dispatchAction);
    else dispatchAction();
  });
}
